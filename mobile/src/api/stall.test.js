import { untilStalled } from './stall';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer(controller) {
  const transfer = {};
  transfer.outcome = untilStalled(
    ({ signal, moved }) =>
      new Promise((finish, fail) => {
        Object.assign(transfer, { signal, moved, finish });
        signal.addEventListener('abort', () => fail(new Error('Stopped')));
      }),
    controller,
  );
  return transfer;
}

test('a transfer that keeps moving may take any time', async () => {
  const { moved, finish, signal, outcome } = startTransfer();
  for (let step = 0; step < 30; step += 1) {
    jest.advanceTimersByTime(19_000);
    moved();
  }
  finish('stored');
  await expect(outcome).resolves.toBe('stored');
  jest.advanceTimersByTime(60_000);
  expect(signal.aborted).toBe(false);
});

test('twenty seconds without progress is a timeout', async () => {
  const { outcome } = startTransfer();
  jest.advanceTimersByTime(20_000);
  await expect(outcome).rejects.toMatchObject({ code: 'timeout' });
});

test('cancelling is not a timeout', async () => {
  const controller = new AbortController();
  const { outcome } = startTransfer(controller);
  controller.abort();
  await expect(outcome).rejects.toThrow('Stopped');
});
