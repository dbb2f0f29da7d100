import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { probeServer } from '../api/connection';
import { ApiError } from '../api/errors';

export const HAS_SHARE_SHEET = true;

const REFUSALS = { 401: 'not_signed_in', 403: 'forbidden', 404: 'not_found' };
// File systems allow 255 bytes, and a character may take four.
const NAME_LENGTH = 60;

const cacheRoot = () => new Directory(Paths.cache, 'downloads');
const folderOf = (key = 'export') => new Directory(cacheRoot(), key);
const removeIfThere = (entry) => entry.exists && entry.delete();

/** The name that other apps are shown. A path is a URI here, so what has a meaning in one is replaced. */
function safeName(name) {
  const [, stem, extension] = name.replace(/[\\/:*?"<>|%#[\]^\s]+/g, ' ').match(/^(.*?)(\.\w{1,5})?$/);
  return ([...stem.replace(/^[. ]+/, '')].slice(0, NAME_LENGTH).join('').trim() || 'file') + (extension ?? '');
}

// The library gives a refusal's status only in its message, and never the body.
function toApiError(error) {
  const status = Number(error.message.match(/HTTP (\d{3})/)?.[1]);
  if (status) return new ApiError({ status, code: REFUSALS[status] });
  probeServer();
  return new ApiError({ code: 'download_failed' });
}

// `File.downloadFileAsync` would give up on Android after ten silent seconds. A task waits for longer than the app does.
function download(url, destination, options) {
  // On iOS a background session would wait for a server that is away, and store the token with the request.
  const task = File.createDownloadTask(url, destination, { ...options, sessionType: 'foreground' });
  return new Promise((resolve, reject) => {
    // Android never settles a task that is cancelled between two reads.
    options.signal.addEventListener('abort', () => reject(new Error('Cancelled')));
    task.downloadAsync().then(resolve, reject);
  });
}

/** A picked file as React Native's FormData takes it. */
export const formPart = ({ uri, name, mimeType }) => ({ uri, name, type: mimeType ?? 'application/octet-stream' });

/** Removes the copy that the picker made. */
export const releasePicked = ({ uri }) => removeIfThere(new File(uri));

/** Resolves to the file. With a `key`, `keptFile` finds it again. */
export async function downloadFile({ url, headers, signal, onProgress }, { key, name }) {
  const folder = folderOf(key);
  removeIfThere(folder);
  folder.create({ intermediates: true });
  // Android writes straight to the destination, and half a file must never be taken for the whole.
  const partial = new File(folder, '.partial');
  try {
    await download(url, partial, { headers, signal, onProgress });
  } catch (error) {
    removeIfThere(folder);
    throw toApiError(error);
  }
  partial.rename(safeName(name));
  return partial;
}

export async function keptFile({ key, name }) {
  const file = new File(folderOf(key), safeName(name));
  return file.exists ? file : null;
}

export const handOver = (file, { name, mimeType }) => shareAsync(file.uri, { mimeType, dialogTitle: name });

export const removeKeptFile = async (key) => removeIfThere(folderOf(key));

export async function clearFiles() {
  [cacheRoot(), new Directory(Paths.cache, 'DocumentPicker')].forEach(removeIfThere);
}
