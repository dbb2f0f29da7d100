// Makes the device's alerts agree with the server: schedules what is to come, cancels what no longer holds, and
// shows what it has missed. A reminder keeps its id once delivered, which is how nothing is shown twice.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNotifications } from '../api/notifications';
import { onSignOut, useSession } from '../auth/session';
import { describeNotification } from '../features/notifications/wording';
import { checkPermission } from './permission';
import { pushGateway } from './pushGateway';

// iOS keeps 64 scheduled notifications.
const MOST_SCHEDULED = 60;
const MOST_MISSED = 10;

// By id, the words of each alert that the device has been given. Absent until the account's first sync here.
const LEDGER = 'ewms.alerts';
// In place of the words, once the server has delivered it and the device has caught up.
const SHOWN = '';

const alertOf = (notification) => ({
  id: notification.id,
  sendAt: Date.parse(notification.sendAt),
  ...describeNotification(notification),
});

const wordsOf = ({ title, body }) => `${title}\n${body}`;

const isStillNews = ({ readAt, subject }) => !readAt && subject && !subject.isOver;

async function apply(pending, delivered) {
  const ledger = JSON.parse(await AsyncStorage.getItem(LEDGER));
  const waiting = new Set(await pushGateway.scheduledIds());
  const droppedBefore = await pushGateway.droppedBefore();
  const mayBeDropped = ({ id, sendAt }) => ledger[id] !== SHOWN && new Date(sendAt) < droppedBefore;
  const hasShown = (alert) => ledger?.[alert.id] !== undefined && !waiting.has(alert.id) && !mayBeDropped(alert);

  const deliveredIds = new Set(delivered.map(({ id }) => id));
  const coming = pending.filter(({ id, subject }) => subject && !deliveredIds.has(id)).map(alertOf);
  // What arrived before this device's first sync is left to the bell.
  const missed = ledger ? delivered.filter((notification) => isStillNews(notification) && !hasShown(notification)) : [];

  for (const id of waiting) {
    if (!coming.some((alert) => alert.id === id)) await pushGateway.cancel(id);
  }
  for (const alert of coming) {
    const isInPlace = waiting.has(alert.id)
      ? ledger?.[alert.id] === wordsOf(alert) && pushGateway.isArmed(alert.id)
      : hasShown(alert) && alert.sendAt <= Date.now();
    if (!isInPlace) await pushGateway.schedule(alert);
  }
  for (const notification of missed.reverse()) await pushGateway.schedule({ ...alertOf(notification), sendAt: 0 });

  const given = [...coming.map((alert) => [alert.id, wordsOf(alert)]), ...delivered.map(({ id }) => [id, SHOWN])];
  await AsyncStorage.setItem(LEDGER, JSON.stringify(Object.fromEntries(given)));
}

let lastTurn = Promise.resolve();

function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

const currentUserId = () => useSession.getState().user?.id;

let syncsBegun = 0;

export async function syncAlerts() {
  const userId = currentUserId();
  if (!userId || (await checkPermission()) !== 'granted') return;
  const number = ++syncsBegun;
  // In this order, a reminder that falls due between the two calls is in both replies rather than in neither.
  const pending = await getNotifications({ pending: true, limit: MOST_SCHEDULED });
  const delivered = await getNotifications({ limit: MOST_MISSED });
  // A slow reply must not undo a later sync, or outlive a sign-out.
  await inTurn(() => number === syncsBegun && currentUserId() === userId && apply(pending, delivered));
}

onSignOut(() => inTurn(() => Promise.all([pushGateway.clear(), AsyncStorage.removeItem(LEDGER)])));
