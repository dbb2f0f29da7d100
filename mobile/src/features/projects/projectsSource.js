import { useProjects, useProjectsById } from '../../api/projects';

export const projectsSource = {
  useSearch: useProjects,
  useChosen: useProjectsById,
  labelOf: (project) => project.name,
  detailOf: (project) => project.groupName,
};
