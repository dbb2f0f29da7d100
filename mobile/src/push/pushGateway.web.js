// The PushGateway of a browser: timers and the browser's notifications, for as long as the page is open.
import { toast } from '../notices';
import { deviceToken } from './deviceToken';

// A timer stops while the computer sleeps and overflows after 24 days, so it is set in short steps against the clock.
const LONGEST_STEP = 30_000;

const timers = new Map();
const shown = new Set();
const listeners = new Set();

const isSupported = () => window.isSecureContext && 'Notification' in window;

function show({ id, title, body, href }) {
  try {
    // With one tag, several open tabs show one notification.
    const notification = new Notification(title, { body, tag: id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((open) => open({ id, href }));
    };
  } catch {
    // Chrome on Android grants the permission, yet lets no page make a notification.
    toast(`${title}. ${body}`);
  }
}

function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function schedule(alert) {
  cancel(alert.id);
  const wait = alert.sendAt - Date.now();
  if (wait <= 0) show(alert);
  else timers.set(alert.id, setTimeout(schedule, Math.min(wait, LONGEST_STEP), alert));
}

export const pushGateway = {
  asksAtOnce: false,

  async permission() {
    if (!isSupported()) return 'unsupported';
    return Notification.permission === 'default' ? 'undecided' : Notification.permission;
  },

  register: async () => ((await Notification.requestPermission()) === 'granted' ? deviceToken() : null),

  schedule,
  cancel,
  scheduledIds: () => [...timers.keys()],
  isArmed: () => true,
  droppedBefore: () => 0,

  clear() {
    [...timers.keys()].forEach(cancel);
    shown.forEach((notification) => notification.close());
  },

  onOpen(open) {
    listeners.add(open);
    return () => listeners.delete(open);
  },
};
