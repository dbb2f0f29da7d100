import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { EmptyState } from './states';

/** Stands in for a screen that a pasted link leads to, but its reader may not use. Takes `Screen`'s props. */
export function Refused({ message, ...screen }) {
  const { t } = useTranslation();
  return (
    <Screen {...screen}>
      <EmptyState icon="lock-outline" title={t('errors.forbidden')} message={message} />
    </Screen>
  );
}
