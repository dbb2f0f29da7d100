export { MeetingsScreen as default } from '../../../src/features/meetings/MeetingsScreen';
