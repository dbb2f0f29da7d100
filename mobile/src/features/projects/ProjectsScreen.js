import { useTranslation } from 'react-i18next';
import { useProjects } from '../../api/projects';
import { usePermission } from '../../auth/session';
import { PagedList, Row, Screen, SearchBox } from '../../components/ui';
import { useParam } from '../../navigation/useParam';

const renderProject = ({ id, name, groupName, managerNames }) => (
  <Row
    title={name}
    subtitle={[groupName, managerNames.join(', ')].filter(Boolean).join(' · ')}
    icon="briefcase-outline"
    href={`/projects/${id}`}
  />
);

export function ProjectsScreen() {
  const { t } = useTranslation('projects');
  const [q, setQ] = useParam('q');
  const projects = useProjects(q.trim());
  const mayCreate = usePermission('projects.manage');
  const empty = q
    ? { icon: 'magnify', title: t('nothingFound') }
    : { icon: 'briefcase-outline', title: t('empty'), message: t(mayCreate ? 'emptyForManagers' : 'emptyForOthers') };
  return (
    <Screen
      title={t('title')}
      back="/tasks"
      scroll={false}
      query={projects}
      toolbar={<SearchBox label={t('find')} value={q} onSearch={setQ} />}
      fab={mayCreate && { label: t('newProject'), href: '/projects/new', writes: true }}
    >
      <PagedList query={projects} renderItem={renderProject} empty={empty} />
    </Screen>
  );
}
