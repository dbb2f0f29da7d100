import { useTranslation } from 'react-i18next';
import { useProcesses } from '../../api/processes';
import { usePermission } from '../../auth/session';
import { PagedList, Row, Screen } from '../../components/ui';
import { space, useIsWide } from '../../theme';

export function ProcessesScreen() {
  const { t } = useTranslation('processes');
  const processes = useProcesses();
  const mayDefine = usePermission('processes.manage');
  const renderProcess = ({ id, name, steps }) => (
    <Row
      title={name}
      subtitle={steps.map((step) => step.name).join(' → ')}
      icon="sitemap-outline"
      href={mayDefine ? `/processes/${id}` : undefined}
    />
  );
  return (
    <Screen
      title={t('title')}
      back="/tasks"
      scroll={false}
      query={processes}
      fab={mayDefine && { label: t('newProcess'), href: '/processes/new', writes: true }}
    >
      <PagedList
        query={processes}
        renderItem={renderProcess}
        contentStyle={useIsWide() && { paddingTop: space.lg }}
        empty={{ icon: 'sitemap-outline', title: t('empty'), message: t('emptyHelp') }}
      />
    </Screen>
  );
}
