import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Inline } from '../../../components/ui';
import { space, useIsWide } from '../../../theme';
import { periodParams } from '../address';
import { useToday } from '../periods';
import { ExportMenu } from './ExportMenu';
import { PeriodChooser } from './PeriodChooser';
import { ScopeChooser } from './ScopeChooser';

export function Toolbar({ query, scopeName }) {
  const { t } = useTranslation('goals');
  const isWide = useIsWide();
  const today = useToday();
  const period = (
    <PeriodChooser
      period={{ from: query.from, to: query.to }}
      onChange={(chosen) => router.setParams(periodParams(chosen, today))}
    />
  );
  return (
    <View style={styles.toolbar}>
      <Inline wrap={false} gap={isWide ? space.sm : 0}>
        <View style={styles.scope}>
          <ScopeChooser scope={query.scope} name={scopeName} onChange={(scope) => router.setParams(scope)} />
        </View>
        {isWide && period}
        <Button label={t('title')} icon="flag-checkered" variant="text" href="/goals" style={styles.tools} />
        <ExportMenu query={query} scopeName={scopeName} />
      </Inline>
      {!isWide && period}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -space.xs },
  scope: { flexShrink: 1 },
  tools: { marginLeft: 'auto' },
});
