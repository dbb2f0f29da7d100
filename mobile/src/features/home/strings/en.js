export default {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  searchDocuments: 'Search documents',
  tiles: {
    today: 'Tasks due today',
    overdue: 'Overdue tasks',
    meetings: 'Meetings, next 7 days',
    loans: 'Active loans',
  },
  requests: 'Loans to approve',
  tasks: 'My next tasks',
  meetings: 'Upcoming meetings',
  loans: 'My loans',
  firstSteps: {
    title: 'Set up your workspace',
    upload: 'Add documents',
    groups: 'Create groups',
    invite: 'Invite colleagues',
  },
  seeAll: 'See all',
  nothingWaiting: 'Nothing is waiting for you. Your tasks, meetings and loans will appear here.',
};
