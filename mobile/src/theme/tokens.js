export const space = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 };
export const widths = { dialog: 480, form: 640, content: 960, wide: 1200 };

export const TAB_BAR_HEIGHT = 64;
export const TOUCH_TARGET = 44;
export const DESK_SCREEN = 1200;
export const WIDE_SCREEN = 900;

export const type = {
  brand: { fontSize: 30, lineHeight: 36, fontWeight: '800' },
  greeting: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  item: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  meta: { fontSize: 13, lineHeight: 18 },
  tab: { fontSize: 10, lineHeight: 14, fontWeight: '700' },
  // Below 16, Safari zooms the page when a field takes the focus.
  input: { fontSize: 16 },
};

// From `primary` down, each is a tone: its text has a contrast of 4.5 on every ground, and on its own tint.
export const palettes = {
  light: {
    page: '#f3f2f1',
    card: '#ffffff',
    panel: '#f7f6f5',
    bar: '#faf9f8',
    border: '#201f1e14',
    outline: '#8a8886',
    backdrop: '#00000066',
    highlight: '#ffe98a',
    text: '#201f1e',
    fill: '#0f6cbd',
    onFill: '#ffffff',
    dangerFill: '#c50f1f',
    primary: '#0d60a8',
    secondary: '#02686b',
    muted: '#605e5c',
    error: '#b80e1d',
    warning: '#844f2a',
    success: '#0e6b0e',
    blue: '#1d4ed8',
    amber: '#92400e',
    violet: '#6d28d9',
    green: '#046a4d',
    red: '#b01b1b',
    orange: '#a3370a',
    slate: '#475569',
  },
  dark: {
    page: '#0f1115',
    card: '#171a1f',
    panel: '#1b1f26',
    bar: '#11151b',
    border: '#ffffff14',
    outline: '#747a85',
    backdrop: '#000000a6',
    highlight: '#5c4a00',
    text: '#f3f2f1',
    fill: '#0f6cbd',
    onFill: '#ffffff',
    dangerFill: '#c50f1f',
    primary: '#479ef5',
    secondary: '#3fc1c4',
    muted: '#c8c6c4',
    error: '#ff99a4',
    warning: '#ffb900',
    success: '#6ccb5f',
    blue: '#7db1fb',
    amber: '#fbbf24',
    violet: '#b9a2fb',
    green: '#34d399',
    red: '#f98a8a',
    orange: '#fb923c',
    slate: '#a3b1c4',
  },
};
