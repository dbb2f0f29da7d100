import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NEWS_INTERVAL } from '../api/notifications';
import { openNotification } from '../features/notifications/openNotification';
import { reportCrash } from '../platform/crashReports';
import { startBackgroundSync } from './backgroundSync';
import { registerAtStart } from './permission';
import { pushGateway } from './pushGateway';
import { syncAlerts } from './syncAlerts';

/** Keeps this device's alerts in step for as long as someone is signed in. */
export function useAlerts() {
  const { language } = useTranslation().i18n;

  // As a query, the sync runs on opening, on returning to the foreground, on reconnecting and after every write.
  useQuery({
    queryKey: ['alerts', language],
    queryFn: () => syncAlerts().then(() => null),
    refetchInterval: NEWS_INTERVAL,
    refetchIntervalInBackground: true,
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });

  useEffect(() => {
    registerAtStart().catch(reportCrash);
    startBackgroundSync().catch(reportCrash);
    return pushGateway.onOpen(openNotification);
  }, []);
}
