import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { createProject, updateProject, useProject } from '../../api/projects';
import { usePermission, useUser } from '../../auth/session';
import { FormScreen, GroupsField, PeopleField, Refused, TextField, useForm, WhenLoaded } from '../../components/ui';
import { goBack } from '../../navigation/goBack';

function ProjectForm({ project, ...screen }) {
  const { t } = useTranslation('projects');
  const user = useUser();
  const isAdmin = usePermission('admin');
  const onlyGroupId = user.groupIds.length === 1 ? user.groupIds[0] : null;
  const { name, groupId, managerIds } = project ?? { name: '', groupId: onlyGroupId, managerIds: [user.id] };
  const form = useForm({
    defaultValues: { name, groupId, managerIds },
    record: project,
    save: (body) => (project ? updateProject(project.id, body) : createProject(body)),
    success: t('saved'),
    onSaved: () => goBack(screen.back),
  });
  return (
    <FormScreen form={form} {...screen}>
      <TextField name="name" label={t('name')} required maxLength={LIMITS.name} autoFocus={!project} />
      <GroupsField
        name="groupId"
        label={t('group')}
        hint={t('groupHint')}
        required={!isAdmin && (!project || groupId !== null)}
        params={isAdmin ? undefined : { ids: user.groupIds }}
      />
      <PeopleField name="managerIds" label={t('managers')} hint={t('managersHint')} multiple required />
    </FormScreen>
  );
}

export function NewProjectScreen() {
  const { t } = useTranslation('projects');
  const { groupIds } = useUser();
  const [mayCreate, isAdmin] = [usePermission('projects.manage'), usePermission('admin')];
  const screen = { title: t('newProject'), back: '/projects' };
  if (!mayCreate) return <Refused {...screen} />;
  return isAdmin || groupIds.length > 0 ? (
    <ProjectForm {...screen} />
  ) : (
    <Refused {...screen} message={t('inNoGroup')} />
  );
}

export function EditProjectScreen() {
  const { t } = useTranslation('projects');
  const { id } = useLocalSearchParams();
  const screen = { title: t('editProject'), back: `/projects/${id}` };
  return (
    <WhenLoaded query={useProject(id)} {...screen}>
      {(project) => (project.can.edit ? <ProjectForm project={project} {...screen} /> : <Refused {...screen} />)}
    </WhenLoaded>
  );
}
