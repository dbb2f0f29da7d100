export { TaskScreen as default } from '../../../../src/features/tasks/detail/TaskScreen';
