import { useTranslation } from 'react-i18next';
import { useAssignableProjects } from '../../api/projects';
import { usePermission } from '../../auth/session';

/** For a manager who has no project to put a task in: a `message` that says so, and the `action` that makes one. */
export function useFirstProject() {
  const { t } = useTranslation('projects');
  const hasNone = useAssignableProjects().data?.items.length === 0;
  if (!usePermission('projects.manage') || !hasNone) return undefined;
  return { message: t('firstProject'), action: { label: t('newProject'), href: '/projects/new', writes: true } };
}
