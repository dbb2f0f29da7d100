import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { space, useTheme } from '../../theme';

export function Spinner({ inline = false, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={color ?? colors.primary}
      style={!inline && { padding: space.lg }}
    />
  );
}
