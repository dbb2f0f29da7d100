// The queue of uploads. It lives outside the screens, so that it goes on while the user works elsewhere.
import throttle from 'lodash/throttle';
import { create } from 'zustand';
import { uploadFile } from '../../../api/files';
import { refreshData } from '../../../api/queryClient';
import { randomKey } from '../../../api/randomKey';
import { onSignOut } from '../../../auth/session';
import { releasePicked } from '../../../platform/files';
import { warnBeforeUnload } from '../../../platform/page';
import { refusalOf } from './pickFiles';

const AT_ONCE = 3;

/** Each upload has a `status`: `waiting`, `sending`, `done` or `failed`, the last with its `error`. */
export const useUploads = create(() => ({ uploads: [] }));
export const useHasUploads = () => useUploads(({ uploads }) => uploads.length > 0);
export const isUnderWay = ({ status }) => status === 'waiting' || status === 'sending';

const all = () => useUploads.getState().uploads;
const refreshSoon = throttle(refreshData, 1_000);

function update(id, changes) {
  useUploads.setState({ uploads: all().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)) });
}

async function transfer({ id, path, file, fields }) {
  const controller = new AbortController();
  update(id, { status: 'sending', progress: 0, controller });
  try {
    // Its id is its idempotency key, so a retry after a lost reply makes no second document.
    await uploadFile(path, file, {
      fields,
      idempotencyKey: id,
      controller,
      onProgress: (progress) => update(id, { progress }),
    });
    update(id, { status: 'done', progress: 1 });
    refreshSoon();
  } catch (error) {
    update(id, { status: 'failed', error });
  }
  advance();
}

function advance() {
  const withStatus = (wanted) => all().filter(({ status }) => status === wanted);
  withStatus('waiting')
    .slice(0, AT_ONCE - withStatus('sending').length)
    .forEach(transfer);
}

export function startUploads(files, path, fields) {
  const added = files.map((file) => {
    const error = refusalOf(file);
    return { id: randomKey(), path, file, fields, progress: 0, error, status: error ? 'failed' : 'waiting' };
  });
  useUploads.setState({ uploads: [...all(), ...added] });
  advance();
}

export function retryUploads(uploads) {
  uploads.forEach(({ id }) => update(id, { status: 'waiting', progress: 0, error: null }));
  advance();
}

/** Takes uploads off the list, stopping those that are under way. */
export function dismissUploads(uploads) {
  const ids = new Set(uploads.map(({ id }) => id));
  useUploads.setState({ uploads: all().filter(({ id }) => !ids.has(id)) });
  for (const { controller, file } of uploads) {
    controller?.abort();
    releasePicked(file);
  }
}

let stopWarning;
useUploads.subscribe(({ uploads }) => {
  stopWarning?.();
  stopWarning = uploads.some(isUnderWay) ? warnBeforeUnload() : undefined;
});

onSignOut(() => dismissUploads(all()));
