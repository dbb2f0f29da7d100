import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';
import { signIn } from '../src/api/accounts';
import { queryClient } from '../src/api/queryClient';
import { restoreSession } from '../src/auth/session';
import { useSettings } from '../src/settings';

configure({ asyncUtilTimeout: 20_000 });

// A cached query's timer would keep Jest running for a day.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

afterAll(() => queryClient.clear());

export const appRoutes = () => getMockContext(path.join(__dirname, '..', 'app'));
export const currentPath = () => store.getRouteInfo().pathnameWithParams;

export async function signInAs({ url, email, password }) {
  await restoreSession();
  useSettings.setState({ serverUrl: url });
  await signIn({ email, password });
}

/**
 * The whole app at `location`, signed in as `person` if one is given. It stands in for expo-router's `renderRouter`,
 * which fakes the clock, and a real server cannot follow that.
 */
export async function renderApp(location, person) {
  if (person) await signInAs(person);
  return render(<ExpoRoot context={appRoutes()} location={location} />);
}
