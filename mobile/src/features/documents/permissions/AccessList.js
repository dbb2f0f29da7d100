import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Text } from '../../../components/ui';
import { space } from '../../../theme';
import { folderName } from '../places';
import { usePrincipalName } from './usePrincipalName';

const PRINCIPAL_ICONS = { role: 'badge-account-outline', group: 'account-group-outline', user: 'account-outline' };

/** Who is in an ACL. Beside each stands their level, or what `renderControls(entry, name)` gives. */
export function AccessList({ entries, renderControls }) {
  const { t } = useTranslation('documents');
  const nameOf = usePrincipalName();
  if (entries.length === 0) return <Text>{t('access.adminsOnly')}</Text>;
  return (
    <View>
      {entries.map((entry) => (
        <Inline key={entry.principalId} wrap={false} style={styles.entry}>
          <Icon name={PRINCIPAL_ICONS[entry.principalType]} size={20} />
          <Text style={styles.name}>{nameOf(entry)}</Text>
          {renderControls?.(entry, nameOf(entry)) ?? (
            <Text variant="meta" tone="muted">
              {t(`access.levels.${entry.level}`)}
            </Text>
          )}
        </Inline>
      ))}
    </View>
  );
}

/** An inherited ACL, with the folder that it is set on where the user may know it. */
export function InheritedAccess({ entries, from }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <Text variant="meta" tone="muted">
        {from ? t('access.inheritedFrom', { folder: folderName(from) }) : t('access.inherited')}
      </Text>
      <AccessList entries={entries} />
    </>
  );
}

const styles = StyleSheet.create({ entry: { minHeight: space.xl + space.sm }, name: { flex: 1 } });
