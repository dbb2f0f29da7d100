import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentPath, renderApp } from '../../../testing/app';
import { openOffice } from '../../../testing/office';
import { signOut, useSession } from '../../auth/session';
import { useSettings } from '../../settings';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

let office;
beforeAll(async () => {
  office = await openOffice();
});
afterEach(async () => {
  await signOut();
  useSettings.setState({ serverUrl: '' });
});

test('a phone asks for its server, and opens the link that it was given once signed in', async () => {
  await renderApp('/settings');
  await type('Server address', 'not an address');
  await type('Email', office.admin.email);
  await type('Password', office.admin.password);
  press('Sign in');
  await screen.findByText(/Enter an address like ewms/);

  await type('Server address', ` ${office.url.replace('http://', '')}/documents `);
  press('Sign in');
  await screen.findByText('Change password');
  expect(currentPath()).toBe('/settings');
  expect(useSettings.getState().serverUrl).toBe(office.url);
});

test("an invite link fills in the server's address, which is adopted only on joining", async () => {
  const { token } = await office.admin.post('/invites', { email: 'bo@example.com' });
  await renderApp(`/invite?token=${token}&server=${encodeURIComponent(office.url)}`);
  await screen.findByText('You are invited to Test office as bo@example.com.');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(office.url);
  expect(useSettings.getState().serverUrl).toBe('');

  await type('Your name', 'Bo Chen');
  await type('Password', 'seven paper clips in a jar');
  press('Join workspace');
  await waitFor(() => expect(currentPath()).toBe('/'));
  expect(useSession.getState().user.email).toBe('bo@example.com');
});
