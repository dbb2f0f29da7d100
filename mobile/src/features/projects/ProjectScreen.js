import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/projects';
import { useScopes } from '../../api/reports';
import { Button, ButtonRow, Card, LabelValue, QueryState, Screen, Text } from '../../components/ui';
import { reportLink } from '../reports/address';
import { Delegations } from './Delegations';

function ProjectDetails({ project }) {
  const { t } = useTranslation('projects');
  const { id, name, can } = project;
  const hasReport = useScopes('project', { q: name }).items.some((scope) => scope.id === id);
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        <LabelValue label={t('group')} value={project.groupName ?? t('noGroup')} />
        <LabelValue label={t('managers')} value={project.managerNames.join(', ')} />
        <ButtonRow>
          {can.assign && <Button label={t('tasks:newTask')} icon="plus" href={`/tasks/new?projectId=${id}`} writes />}
          <Button label={t('seeTasks')} variant="outline" href={`/tasks?projectId=${id}`} />
          {hasReport && <Button label={t('seeReport')} variant="outline" href={reportLink('project', id)} />}
        </ButtonRow>
      </Card>
      <Delegations projectId={id} projectName={name} mayDelegate={can.delegate} />
    </>
  );
}

export function ProjectScreen() {
  const { t } = useTranslation('projects');
  const { id } = useLocalSearchParams();
  const query = useProject(id);
  const edit = query.data?.can.edit && {
    label: t('editProject'),
    icon: 'pencil-outline',
    href: `/projects/${id}/edit`,
    writes: true,
  };
  return (
    <Screen title={t('project')} back="/projects" query={query} actions={[edit]}>
      <QueryState query={query}>{(project) => <ProjectDetails project={project} />}</QueryState>
    </Screen>
  );
}
