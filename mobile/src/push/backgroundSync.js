// The app's entry imports this file: the system may start the task without drawing any screen.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { onSignOut, restoreSession } from '../auth/session';
import { syncAlerts } from './syncAlerts';

const TASK = 'sync-alerts';
const SHORTEST_INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK, async () => {
  try {
    await restoreSession();
    await syncAlerts();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export const startBackgroundSync = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });

onSignOut(() => BackgroundTask.unregisterTaskAsync(TASK));
