import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'ewms.uptime';

/**
 * When the phone was started, if it is known to have been since the last call; otherwise null. React Native's
 * `performance.now()` counts from the phone's start and stops in deep sleep, so the instant can only be too late.
 */
export async function restartSinceLastAsked() {
  const uptime = performance.now();
  const earlierUptime = Number(await AsyncStorage.getItem(KEY));
  await AsyncStorage.setItem(KEY, String(uptime));
  return uptime < earlierUptime ? Date.now() - uptime : null;
}
