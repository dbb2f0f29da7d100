export { EditTaskScreen as default } from '../../../../src/features/tasks/form/TaskForm';
