import accountsEn from '../features/accounts/strings/en';
import accountsRu from '../features/accounts/strings/ru';
import adminEn from '../features/admin/strings/en';
import adminRu from '../features/admin/strings/ru';
import documentsEn from '../features/documents/strings/en';
import documentsRu from '../features/documents/strings/ru';
import goalsEn from '../features/goals/strings/en';
import goalsRu from '../features/goals/strings/ru';
import homeEn from '../features/home/strings/en';
import homeRu from '../features/home/strings/ru';
import loansEn from '../features/loans/strings/en';
import loansRu from '../features/loans/strings/ru';
import meetingsEn from '../features/meetings/strings/en';
import meetingsRu from '../features/meetings/strings/ru';
import notificationsEn from '../features/notifications/strings/en';
import notificationsRu from '../features/notifications/strings/ru';
import processesEn from '../features/processes/strings/en';
import processesRu from '../features/processes/strings/ru';
import projectsEn from '../features/projects/strings/en';
import projectsRu from '../features/projects/strings/ru';
import reportsEn from '../features/reports/strings/en';
import reportsRu from '../features/reports/strings/ru';
import searchEn from '../features/search/strings/en';
import searchRu from '../features/search/strings/ru';
import settingsEn from '../features/settings/strings/en';
import settingsRu from '../features/settings/strings/ru';
import tasksEn from '../features/tasks/strings/en';
import tasksRu from '../features/tasks/strings/ru';
import commonEn from './strings/en';
import commonRu from './strings/ru';

/** One namespace a feature. */
export const strings = {
  accounts: { en: accountsEn, ru: accountsRu },
  admin: { en: adminEn, ru: adminRu },
  common: { en: commonEn, ru: commonRu },
  documents: { en: documentsEn, ru: documentsRu },
  goals: { en: goalsEn, ru: goalsRu },
  home: { en: homeEn, ru: homeRu },
  loans: { en: loansEn, ru: loansRu },
  meetings: { en: meetingsEn, ru: meetingsRu },
  notifications: { en: notificationsEn, ru: notificationsRu },
  processes: { en: processesEn, ru: processesRu },
  projects: { en: projectsEn, ru: projectsRu },
  reports: { en: reportsEn, ru: reportsRu },
  search: { en: searchEn, ru: searchRu },
  settings: { en: settingsEn, ru: settingsRu },
  tasks: { en: tasksEn, ru: tasksRu },
};
