import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, signInAs } from '../../testing/app';
import { openOffice } from '../../testing/office';
import { signOut } from '../auth/session';
import { restoreCache, saveCache } from './offlineCache';
import { queryClient } from './queryClient';

const stored = () => AsyncStorage.getItem('ewms.cache');
const remember = (key, data, meta = { persist: true }) =>
  queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, meta });

let office;
beforeAll(async () => {
  office = await openOffice();
});
beforeEach(() => signInAs(office.admin));
afterEach(signOut);

test('the cache keeps the newest entries that fit, and only the start of a long list', async () => {
  for (let index = 0; index < 100; index += 1) await remember(`small ${index}`, { index });
  await remember('huge', 'x'.repeat(700_000));
  await remember('private', 'typed', { persist: false });
  await remember('list', { pages: [[1], [2], [3]], pageParams: [null, 'a', 'b'] });
  for (const [age, query] of queryClient.getQueryCache().getAll().reverse().entries()) {
    query.setState({ dataUpdatedAt: Date.now() - age * 1000 });
  }
  await saveCache();
  queryClient.clear();
  await restoreCache();

  expect(queryClient.getQueryData(['list'])).toEqual({ pages: [[1], [2]], pageParams: [null, 'a'] });
  expect(queryClient.getQueryData(['small 99'])).toEqual({ index: 99 });
  for (const key of ['small 0', 'huge', 'private']) expect(queryClient.getQueryData([key])).toBeUndefined();
});

test("signing out removes the cache, and one account never reads another's", async () => {
  await remember('salaries', 'secret');
  await saveCache();
  const administrators = await stored();
  await signOut();
  expect(await stored()).toBeNull();
  expect(queryClient.getQueryData(['salaries'])).toBeUndefined();

  await signInAs(await office.addPerson('Bo Chen'));
  await AsyncStorage.setItem('ewms.cache', administrators);
  await restoreCache();
  expect(queryClient.getQueryData(['salaries'])).toBeUndefined();
});

test('a record that the server no longer shows leaves the screen and the cache', async () => {
  const { id } = await office.admin.post('/groups', { name: 'Takeover team' });
  await renderApp(`/admin/groups/${id}`);
  await waitFor(async () => expect(await stored()).toContain('Takeover team'));
  screen.unmount();

  await office.admin.delete(`/groups/${id}`);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await renderApp(`/admin/groups/${id}`);
  await screen.findByText('This does not exist, or you may not see it.');
  await waitFor(async () => expect(await stored()).not.toContain('Takeover team'));
  screen.unmount();
});

test('the app starts without its server, shows the stored list with its age, and blocks writes', async () => {
  await office.admin.post('/groups', { name: 'Finance' });
  await renderApp('/admin?tab=groups');
  await waitFor(async () => expect(await stored()).toContain('Finance'));
  screen.unmount();
  queryClient.clear();
  await office.close();

  await renderApp('/admin?tab=groups');
  await screen.findByText(/Offline\. Showing data from/);
  expect(screen.getByText('Finance')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'New group' }));
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  screen.unmount();
});
