import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomKey } from '../api/randomKey';

const KEY = 'ewms.deviceToken';

/** Names this installation. The local gateways use no push service, so it opens nothing. */
export async function deviceToken() {
  const token = (await AsyncStorage.getItem(KEY)) ?? randomKey();
  await AsyncStorage.setItem(KEY, token);
  return token;
}
