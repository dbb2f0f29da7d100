export { NotFoundScreen as default } from '../src/navigation/deadEnds';
