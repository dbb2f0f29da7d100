import { createContext } from 'react';

/** What a list needs from the screen around it: how wide to be, and how much room to leave under its last row. */
export const ScreenLayout = createContext({ width: 'content', bottomSpace: 0 });

/** What stands at the end of every tab's header: search, the bell and the account menu. */
export const HeaderToolsSlot = createContext(null);

/** True where the tab bar, rather than the screen, keeps clear of the phone's home bar. */
export const AboveTabBar = createContext(false);
