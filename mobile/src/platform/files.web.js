import { send } from '../api/transport';

export const HAS_SHARE_SHEET = false;

const CACHE = 'ewms-files';
const LINK_LIFETIME = 60_000;

// Browsers offer this cache only over HTTPS or on localhost. Elsewhere the copy in Downloads is the only one.
const openCache = async () => window.caches?.open(CACHE);
const entryOf = (key) => `/kept/${key}`;

export const formPart = ({ file }) => file;

export const releasePicked = ({ uri }) => uri && URL.revokeObjectURL(uri);

export async function downloadFile({ url, headers, signal, onProgress }, { key }) {
  const blob = await send({ url, headers, signal, onDownloadProgress: onProgress, responseType: 'blob', timeout: 0 });
  // A browser that is out of room only loses the offline copy.
  if (key) await (await openCache())?.put(entryOf(key), new Response(blob)).catch(() => {});
  return blob;
}

export async function keptFile({ key }) {
  const kept = await (await openCache())?.match(entryOf(key));
  return kept?.blob() ?? null;
}

export async function handOver(blob, { name }) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME);
}

export const removeKeptFile = async (key) => (await openCache())?.delete(entryOf(key));

export const clearFiles = async () => window.caches?.delete(CACHE);
