import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What belongs to this device rather than to an account, and so outlives signing out. */
export const useSettings = create(
  persist(() => ({ language: 'system', theme: 'system', serverUrl: '', alertsBannerDismissed: false }), {
    name: 'ewms.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
