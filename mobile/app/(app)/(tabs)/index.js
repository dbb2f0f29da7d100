import { useTranslation } from 'react-i18next';
import { Screen } from '../../../src/components/ui';

export default function Tab() {
  return <Screen title={useTranslation().t('nav.home')} />;
}
