export { EditMeetingScreen as default } from '../../../../src/features/meetings/MeetingForm';
