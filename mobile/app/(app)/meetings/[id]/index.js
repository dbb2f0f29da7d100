export { MeetingScreen as default } from '../../../../src/features/meetings/MeetingScreen';
