import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/projects';
import { Button, Card, Inline, LabelValue, QueryState, Screen, Text } from '../../components/ui';
import { Delegations } from './Delegations';

function ProjectDetails({ project }) {
  const { t } = useTranslation('projects');
  const { id, name, can } = project;
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        <LabelValue label={t('group')} value={project.groupName ?? t('noGroup')} />
        <LabelValue label={t('managers')} value={project.managerNames.join(', ')} />
        <Inline>
          {can.assign && <Button label={t('tasks:newTask')} icon="plus" href={`/tasks/new?projectId=${id}`} writes />}
          <Button label={t('seeTasks')} variant="outline" href={`/tasks?projectId=${id}`} />
        </Inline>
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
