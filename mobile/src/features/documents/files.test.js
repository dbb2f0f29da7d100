import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Blob } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { renderApp, signInAs } from '../../../testing/app';
import { openOffice } from '../../../testing/office';
import { setOnline } from '../../api/connection';
import { signOut } from '../../auth/session';
import { keptFile } from '../../platform/files';
import { downloadOf, openDownload, useDownloads } from './downloads';

let office;

/** For mocking `createDownloadTask`, with what the task does. */
const taskThat = (run) => (url, destination) => ({ downloadAsync: () => run(destination) });
const lastShared = () => new File(shareAsync.mock.lastCall[0]);
const textOf = (file) => fs.readFileSync(file.path, 'utf8');

/** A file as the picker leaves it: copied into the cache under another name. */
function pick(name, content) {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ intermediates: true });
  const file = new File(folder, `${fs.readdirSync(folder.path).length}.tmp`);
  fs.writeFileSync(file.path, content);
  return { uri: file.uri, name, size: content.length };
}

beforeAll(async () => {
  office = await openOffice();
  // React Native's networking reads a part's bytes from its `uri`; Node's has to be given them.
  const { append } = FormData.prototype;
  jest.spyOn(FormData.prototype, 'append').mockImplementation(function (field, value) {
    if (!value.uri) return append.call(this, field, value);
    return append.call(
      this,
      field,
      new Blob([fs.readFileSync(new File(value.uri).path)]),
      encodeURIComponent(value.name),
    );
  });
});

afterEach(() => act(() => setOnline(true)));
afterAll(async () => {
  await signOut();
  fs.rmSync(Paths.cache.path, { recursive: true, force: true });
});

test('picked files are uploaded under their own names, and a refused one says why', async () => {
  const assets = [pick('Отчёт 100%.txt', 'Quarterly figures'), pick('setup.exe', Buffer.from([77, 90, 0, 0, 1, 0]))];
  getDocumentAsync.mockResolvedValueOnce({ assets });
  await renderApp('/documents', office.admin);
  fireEvent.press(await screen.findByRole('button', { name: 'Upload' }));
  fireEvent.press(await screen.findByText('Upload 2 files'));

  await screen.findByText(/This is not a PDF/);
  await screen.findByText('Отчёт 100%');
  expect((await office.admin.all('/documents')).map(({ fileName }) => fileName)).toEqual(['Отчёт 100%.txt']);

  fireEvent.press(screen.getByText('Close'));
  expect(assets.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
});

test('a downloaded file goes to the share sheet, opens offline, and leaves with the account', async () => {
  const document = await office.admin.upload('Plan #2: a?.txt', 'Move in March');
  await renderApp(`/documents/${document.id}`, office.admin);
  fireEvent.press(await screen.findByText('Open or share'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/Plan 2 a\.txt$/),
      expect.objectContaining({ mimeType: 'text/plain' }),
    ),
  );
  screen.unmount();

  shareAsync.mockClear();
  const download = jest.spyOn(File, 'createDownloadTask');
  setOnline(false);
  await openDownload(useDownloads.getState().files[0]);
  expect(textOf(lastShared())).toBe('Move in March');
  expect(download).not.toHaveBeenCalled();
  download.mockRestore();

  await signOut();
  expect(lastShared().exists).toBe(false);
  expect(useDownloads.getState().files).toEqual([]);
});

test('a download is tried again after an expired token, and a broken one leaves nothing behind', async () => {
  const file = downloadOf(await office.admin.upload('Memo.txt', 'The whole memo'));
  await signInAs(office.admin);
  const real = File.createDownloadTask;
  const download = jest.spyOn(File, 'createDownloadTask');

  download.mockImplementationOnce(
    taskThat(async (destination) => {
      fs.writeFileSync(destination.path, 'The wh');
      throw new Error('Unable to download a file: connection reset');
    }),
  );
  await expect(openDownload(file)).rejects.toMatchObject({ code: 'download_failed' });
  expect(useDownloads.getState().files).toEqual([]);

  download.mockImplementationOnce((url, destination, options) =>
    real(url, destination, { ...options, headers: { Authorization: 'Bearer expired' } }),
  );
  await openDownload(file);
  expect(textOf(lastShared())).toBe('The whole memo');
  download.mockRestore();
});

test('a download that ends after signing out is neither kept nor opened', async () => {
  const file = downloadOf(await office.admin.upload('Late.txt', 'Arrives late'));
  await signInAs(office.admin);
  shareAsync.mockClear();
  const download = jest.spyOn(File, 'createDownloadTask').mockImplementationOnce(
    taskThat(async (destination) => {
      await signOut();
      fs.mkdirSync(path.dirname(destination.path), { recursive: true });
      fs.writeFileSync(destination.path, 'Arrives late');
    }),
  );
  await openDownload(file);
  download.mockRestore();
  expect(await keptFile(file)).toBeNull();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a file that may no longer be read is refused, not saved', async () => {
  const document = await office.admin.upload('Secret.txt', 'Salaries', { acl: [] });
  await signInAs(await office.addPerson('Ben'));
  await expect(openDownload(downloadOf(document))).rejects.toMatchObject({ status: 404, code: 'not_found' });
  expect(useDownloads.getState().files).toEqual([]);
});

test('the preview runs no scripts and follows no links', async () => {
  const document = await office.admin.upload('Rules.txt', 'Keep the procurement rules');
  await renderApp(`/documents/${document.id}/preview?q=procurement`, office.admin);
  await screen.findByText('Match 1 of 1');
  const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = screen.getByLabelText('Preview').props;
  expect(source.html).toMatch(/<mark[^>]*>procurement/);
  expect(javaScriptEnabled).toBe(false);
  // Android's native view takes only a list, and iOS would turn numbers and addresses into links.
  expect(screen.getByLabelText('Preview').props.dataDetectorTypes).toEqual(['none']);
  expect(['about:blank', 'https://example.com/'].map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
    true,
    false,
  ]);
});
