import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { requireOnline } from '../../api/connection';
import { errorMessage } from '../../api/errors';
import { fetchFile } from '../../api/files';
import { useSession } from '../../auth/session';
import { i18n } from '../../i18n';
import { toast } from '../../notices';
import { clearFiles, handOver, keptFile, removeKeptFile } from '../../platform/files';

/** The files kept on this device, last opened first. */
export const useDownloads = create(
  persist(() => ({ files: [] }), { name: 'ewms.downloads', storage: createJSONStorage(() => AsyncStorage) }),
);

const signedInId = () => useSession.getState().user?.id;
const allBut = ({ key }) => useDownloads.getState().files.filter((file) => file.key !== key);

/** One version of a document (by default the current one), as the device keeps it. */
export function downloadOf(document, { version, fileName, mimeType, type, sizeBytes } = document) {
  const { id: documentId, title } = document;
  return { key: `${documentId}-${version}`, name: fileName, documentId, title, version, mimeType, type, sizeBytes };
}

/** Opens the device's copy, and downloads one first if there is none. */
export async function openDownload(file) {
  const reader = signedInId();
  const kept = await keptFile(file);
  if (!kept && !requireOnline()) return;
  const content = kept ?? (await fetchFile(`/documents/${file.documentId}/files/${file.version}`, file));
  // A download can outlast the session that began it.
  if (signedInId() !== reader) {
    await removeKeptFile(file.key);
    return;
  }
  if (kept || (await keptFile(file))) useDownloads.setState({ files: [file, ...allBut(file)] });
  await handOver(content, file);
}

export async function removeDownload(file) {
  await removeKeptFile(file.key);
  useDownloads.setState({ files: allBut(file) });
}

// Two downloads of one file would write to the same place.
const opening = new Set();

/** Like `useAction`, but it works offline. */
export function useOpenDownload() {
  const [busy, setBusy] = useState(false);

  async function run(file) {
    if (opening.has(file.key)) return;
    opening.add(file.key);
    setBusy(true);
    await openDownload(file).catch((error) =>
      toast(errorMessage(error), { label: i18n.t('retry'), onPress: () => run(file) }),
    );
    opening.delete(file.key);
    setBusy(false);
  }

  return { run, busy };
}

export function forgetDownloads() {
  useDownloads.setState({ files: [] });
  return clearFiles();
}
