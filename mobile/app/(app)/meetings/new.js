export { NewMeetingScreen as default } from '../../../src/features/meetings/MeetingForm';
