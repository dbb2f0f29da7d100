import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { forgetCache } from '../api/offlineCache';
import { EmptyState, Screen } from '../components/ui';
import { reportCrash } from '../platform/crashReports';
import { makeStyles } from '../theme';
import { ThemeProvider } from '../theme/ThemeProvider';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const goHome = { label: t('deadEnd.goHome'), onPress: () => router.replace('/') };
  return (
    <Screen title={t('deadEnd.notFound')} back>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('deadEnd.nothingHere')}
        message={t('deadEnd.notFoundHelp')}
        action={goHome}
      />
    </Screen>
  );
}

function Apology({ retry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('deadEnd.crashed')}
        message={t('deadEnd.crashedHelp')}
        action={{ label: t('deadEnd.goHome'), onPress: () => retry().then(() => router.replace('/')) }}
      />
    </View>
  );
}

/** It replaces the root layout, so it brings its own theme. */
export function CrashScreen({ error, retry }) {
  useEffect(() => {
    reportCrash(error);
    // Stored data may be the cause, as after an upgrade, and would then crash every start.
    forgetCache();
  }, [error]);
  return (
    <ThemeProvider>
      <Apology retry={retry} />
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
