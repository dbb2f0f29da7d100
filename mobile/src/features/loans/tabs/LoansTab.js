import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/session';
import { Screen, SegmentedTabs } from '../../../components/ui';

const tabsFor = (isLibrarian) => (isLibrarian ? ['mine', 'requests', 'history', 'catalogue'] : ['mine', 'history']);

/** The frame of each list of Loans. `filters` go under the tabs. */
export function LoansTab({ tab, filters, children, ...screen }) {
  const { t } = useTranslation('loans');
  const options = tabsFor(usePermission('loans.approve')).map((value) => ({ value, label: t(`tabs.${value}`) }));
  const open = (chosen) => router.setParams({ tab: chosen, only: undefined, q: undefined });
  const toolbar = (
    <>
      <SegmentedTabs value={tab} options={options} onChange={open} />
      {filters}
    </>
  );
  return (
    <Screen title={t('nav.loans')} scroll={false} toolbar={toolbar} {...screen}>
      {children}
    </Screen>
  );
}
