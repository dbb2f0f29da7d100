import { getDocumentAsync } from 'expo-document-picker';
import { FORMATS } from '../../../../../domain/formats';
import { LIMITS } from '../../../../../domain/limits';
import { ApiError } from '../../../api/errors';

// The server judges a file by its content, so those that the device cannot name are offered too.
const TYPES = [...Object.values(FORMATS).map(({ mimeType }) => mimeType), 'application/octet-stream'];

export async function pickFiles({ multiple }) {
  const { assets } = await getDocumentAsync({ type: TYPES, multiple, base64: false });
  return assets ?? [];
}

/** Why the server would refuse this file, where that is known without sending it. */
export function refusalOf({ size, isFolder }) {
  if (isFolder) return new ApiError({ status: 415, code: 'dropped_folder' });
  if (!(size > LIMITS.uploadBytes)) return null;
  return new ApiError({ status: 413, code: 'file_too_large', params: { megabytes: LIMITS.uploadBytes / 2 ** 20 } });
}
