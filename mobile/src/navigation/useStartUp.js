import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../api/connection';
import { keepCacheSaved, restoreCache } from '../api/offlineCache';
import { finishSignOut, onSignOut, restoreSession, useSession } from '../auth/session';
import { forgetDownloads } from '../features/documents/downloads';
import { clearNotices } from '../notices';
import { setCrashUser, startCrashReports } from '../platform/crashReports';
import { keepAppForOffline } from '../platform/page';

startCrashReports();
onSignOut(clearNotices);
// Here, as a screen's modules load only once it is opened, and the files may be from an earlier run.
onSignOut(forgetDownloads);

function followForeground() {
  const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => subscription.remove();
}

/** True once the stored session and lists are back. It waits for nothing on the network. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  const userId = useSession((session) => session.user?.id);

  useEffect(() => setCrashUser(userId), [userId]);
  useEffect(() => watchConnection(), []);
  useEffect(() => keepCacheSaved(), []);
  useEffect(() => followForeground(), []);
  useEffect(() => onlineManager.subscribe((online) => online && finishSignOut()), []);
  useEffect(() => {
    keepAppForOffline();
    restoreSession()
      .then(restoreCache)
      .finally(() => setReady(true));
    restoreSession().then(finishSignOut);
  }, []);

  return ready;
}
