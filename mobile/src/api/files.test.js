import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { signInAs } from '../../testing/app';
import { openOffice } from '../../testing/office';
import { exportFile } from './files';

const REPORT = { scope: 'me', from: '2027-03-01', to: '2027-03-31', format: 'csv' };
const exportReport = () => exportFile('/reports/export', REPORT, 'Report.csv');

beforeAll(async () => signInAs((await openOffice()).admin));
afterEach(() => jest.useRealTimers());
afterAll(() => fs.rmSync(Paths.cache.path, { recursive: true, force: true }));

test('an export, which comes with no length, reaches the share sheet', async () => {
  await exportReport();
  expect(fs.readFileSync(new File(shareAsync.mock.lastCall[0]).path, 'utf8')).toContain('Title,Project');
});

test('a silent download is given twenty seconds, and then ends even if its task never does', async () => {
  jest.useFakeTimers();
  jest.spyOn(File, 'createDownloadTask').mockReturnValueOnce({ downloadAsync: () => new Promise(() => {}) });
  const failed = jest.fn();
  exportReport().catch(failed);
  await jest.advanceTimersByTimeAsync(19_000);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
