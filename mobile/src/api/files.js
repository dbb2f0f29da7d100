import axios from 'axios';
import { downloadFile, formPart, handOver } from '../platform/files';
import { api, authorized } from './client';
import { untilStalled } from './stall';

/** Posts a picked file after its `fields`. `onProgress` gets a fraction, and `controller` can cancel it. */
export function uploadFile(path, file, { fields, idempotencyKey, onProgress, controller }) {
  const form = new FormData();
  // React Native percent-encodes the name in the file's own part, so the real one goes in a field.
  for (const [name, value] of Object.entries({ ...fields, fileName: file.name })) form.append(name, value);
  form.append('file', formPart(file));

  const headers = { 'Idempotency-Key': idempotencyKey };
  return untilStalled(({ signal, moved }) => {
    function onUploadProgress({ progress = 0 }) {
      moved();
      onProgress(progress);
    }
    return api.post(path, form, { headers, signal, onUploadProgress, timeout: 0 });
  }, controller);
}

/** Fetches `path` as the signed-in user, as the `{ key, name }` that the platform's file cache knows it by. */
export const fetchFile = (path, file) =>
  untilStalled(({ signal, moved }) =>
    authorized((request) => downloadFile({ ...request, signal, onProgress: moved }, file), path),
  );

/** Downloads a file made on request, and hands it to the share sheet or the browser's downloads. */
export async function exportFile(path, params, name) {
  await handOver(await fetchFile(axios.getUri({ url: path, params }), { name }), { name });
}
