// What a phone adds around every screen: a back button, a keyboard, and a notch and home bar to keep clear of.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currentPath, renderApp, signInAs } from '../../testing/app';
import { openOffice } from '../../testing/office';

const INSETS = { top: 47, bottom: 34, left: 21, right: 22 };
const backListeners = [];

/** Asks the listeners as Android does, latest first. False means that the app would close. */
const pressBack = () => act(async () => backListeners.findLast((listener) => listener()) !== undefined);

const lineOf = (element) => (element ? [element, ...lineOf(element.parent)] : []);
const paddingAround = (element, side) =>
  lineOf(element)
    .filter(({ type }) => typeof type === 'string')
    .map(({ props }) => StyleSheet.flatten([props.style, props.contentContainerStyle])[`padding${side}`] ?? 0)
    .reduce((sum, padding) => sum + padding);
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeAll(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
  await signInAs((await openOffice()).admin);
});

test("Android's back button asks before dropping a form, retraces the screens, and then leaves the app", async () => {
  await renderApp('/');
  await press('tab', 'Meetings');
  await press('button', 'New meeting');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Review');

  await pressBack();
  await screen.findByText('Discard your changes?');
  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Review');

  await pressBack();
  await press('button', 'Discard');
  await waitFor(() => expect(currentPath()).toBe('/meetings'));
  expect(await pressBack()).toBe(true);
  expect(currentPath()).toBe('/');
  expect(await pressBack()).toBe(false);
});

test('a tab keeps clear of the notch, the home bar and, held sideways, both edges', async () => {
  await renderApp('/tasks');
  const title = await screen.findByRole('heading', { name: 'Tasks' });
  expect(paddingAround(title, 'Top')).toBeGreaterThanOrEqual(INSETS.top);
  expect(paddingAround(title, 'Right')).toBeGreaterThanOrEqual(INSETS.right);
  const firstTab = screen.getByRole('tab', { name: 'Home' });
  expect(paddingAround(firstTab, 'Left')).toBeGreaterThanOrEqual(INSETS.left);
  expect(paddingAround(firstTab, 'Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});

test('a form scrolls its field above the keyboard, and its button above the home bar', async () => {
  await renderApp('/admin/groups/new');
  const scroller = lineOf(await screen.findByLabelText('Name')).find(({ props }) => props.bottomOffset > 0);
  expect(scroller.props).toMatchObject({ enabled: true, keyboardShouldPersistTaps: 'handled' });
  expect(paddingAround(screen.getByRole('button', { name: 'Save' }), 'Bottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});

test('a sheet rises with the keyboard, and offers the keys that its field needs', async () => {
  await renderApp('/admin');
  await press('button', 'Invite');
  const email = await screen.findByLabelText('Email');
  expect(email.props.inputMode).toBe('email');
  const submit = screen.getByRole('button', { name: 'Create link' });
  expect(lineOf(submit).some(({ props }) => props.behavior === 'padding' && props.enabled !== false)).toBe(true);
});
