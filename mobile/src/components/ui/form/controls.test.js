// The controls that differ on a phone. Their web twins are tried in the browser tests.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { Dialog } from '../overlay/Dialog';
import { DateInput, DateTimeInput } from './dates';
import { Select } from './Select';

const show = (element) => render(element, { wrapper: ThemeProvider });

async function pick(label, date, androidDialogs) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  if (Platform.OS === 'android') {
    for (const mode of androidDialogs) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog.mode).toBe(mode);
      act(() => dialog.onValueChange({}, date));
    }
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test("a day is the device's own day, and an instant is to the minute", async () => {
  const [onDay, onInstant] = [jest.fn(), jest.fn()];
  show(
    <>
      <DateInput label="Start" value={null} onChange={onDay} />
      <DateTimeInput label="Due" value={null} onChange={onInstant} />
    </>,
  );
  await pick('Start', new Date(2027, 2, 1, 23, 59), ['date']);
  await pick('Due', new Date('2027-03-01T09:30:45Z'), ['date', 'time']);
  expect(onDay).toHaveBeenCalledWith('2027-03-01');
  expect(onInstant).toHaveBeenCalledWith('2027-03-01T09:30:00.000Z');
});

test('a select shows its choice, even one whose value is 0', async () => {
  const options = [
    { value: 0, label: 'At the time' },
    { value: 60, label: 'An hour before' },
  ];
  show(<Select label="Reminder" value={0} options={options} onChange={jest.fn()} />);
  expect(await screen.findByLabelText('Reminder: At the time')).toHaveTextContent(/At the time/);
});

test("Android's back button closes a dialog rather than the screen under it", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  show(<Dialog title="Rename" onClose={onClose} />);
  await screen.findByText('Rename');
  const [, onBack] = listen.mock.lastCall;
  expect(onBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
