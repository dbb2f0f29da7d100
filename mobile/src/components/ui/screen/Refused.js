import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { NotAvailable } from '../NotAvailable';

/** Stands in for a screen that a pasted link leads to, but its reader may not use. Takes `Screen`'s props. */
export function Refused({ message, action, ...screen }) {
  const { t } = useTranslation();
  return (
    <Screen {...screen}>
      <NotAvailable message={message || t('errors.forbidden')} action={action} />
    </Screen>
  );
}
