export { NewGoalScreen as default } from '../../../src/features/goals/form/screens';
