import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAssignableProjects } from '../../../api/projects';
import { useTasks } from '../../../api/tasks';
import { usePermission } from '../../../auth/session';
import { PagedList, Screen, SegmentedTabs } from '../../../components/ui';
import { useExactParams } from '../../../navigation/useExactParams';
import { useFirstProject } from '../../projects/useFirstProject';
import { TaskRow } from '../TaskRow';
import { Board } from './Board';
import { FilterBar } from './FilterBar';
import { isFiltered, listedStatuses, readFilters, toQuery } from './filters';

const NO_FILTERS = { mine: undefined, due: undefined, status: undefined, groupId: undefined, projectId: undefined };

const renderTask = (task) => <TaskRow task={task} />;

function List({ filters, screen }) {
  const { t } = useTranslation('tasks');
  const tasks = useTasks({ ...toQuery(filters), status: listedStatuses(filters) });
  const advice = useFirstProject() ?? { message: t(screen.fab ? 'empty.forAssigners' : 'empty.forOthers') };
  const empty = isFiltered(filters)
    ? { title: t('empty.filtered'), action: { label: t('empty.clear'), onPress: () => router.setParams(NO_FILTERS) } }
    : { title: t('empty.title'), ...advice };
  return (
    <Screen {...screen} query={tasks} scroll={false}>
      <PagedList query={tasks} renderItem={renderTask} empty={{ icon: 'checkbox-marked-circle-outline', ...empty }} />
    </Screen>
  );
}

export function TasksScreen() {
  const { t } = useTranslation('tasks');
  const filters = readFilters(useExactParams());
  const mayCreate = useAssignableProjects().data?.items.length > 0;
  const mayDefine = usePermission('processes.manage');
  const views = [
    { value: 'list', label: t('views.list'), icon: 'format-list-bulleted' },
    { value: 'board', label: t('views.board'), icon: 'view-column-outline' },
  ];
  const newTask = { pathname: '/tasks/new', params: filters.projectId ? { projectId: filters.projectId } : {} };

  const screen = {
    title: t('nav.tasks'),
    width: 'wide',
    links: [
      { label: t('projects:title'), icon: 'briefcase-outline', href: '/projects' },
      mayDefine && { label: t('processes:title'), icon: 'sitemap-outline', href: '/processes' },
    ],
    fab: mayCreate && { label: t('newTask'), href: newTask, writes: true },
    toolbar: (
      <>
        <SegmentedTabs
          value={filters.isBoard ? 'board' : 'list'}
          options={views}
          onChange={(view) => router.setParams({ view })}
        />
        <FilterBar filters={filters} />
      </>
    ),
  };
  return filters.isBoard ? <Board filters={filters} screen={screen} /> : <List filters={filters} screen={screen} />;
}
