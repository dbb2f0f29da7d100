export { TasksScreen as default } from '../../../src/features/tasks/list/TasksScreen';
