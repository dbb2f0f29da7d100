export { NewTaskScreen as default } from '../../../src/features/tasks/form/TaskForm';
