import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../api/home';
import { useFirstRequests } from '../../api/loans';
import { usePermission, useUser } from '../../auth/session';
import { Card, QueryState, Screen, SearchBox, Section, Text } from '../../components/ui';
import { MyGoals } from '../goals/MyGoals';
import { LoanRow } from '../loans/LoanRow';
import { RequestRow } from '../loans/RequestRow';
import { MeetingRow } from '../meetings/MeetingRow';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { TaskRow } from '../tasks/TaskRow';
import { FirstSteps } from './FirstSteps';
import { Tiles } from './Tiles';

function partOfDay() {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function Nearest({ title, href, children }) {
  const { t } = useTranslation('home');
  if (children.length === 0) return null;
  return (
    <Section title={title} action={{ label: t('seeAll'), href }}>
      <Card padded={false}>{children}</Card>
    </Section>
  );
}

function HomeContent({ home }) {
  const { t } = useTranslation('home');
  const { tasks, meetings, loans } = home;
  const isAdmin = usePermission('admin');
  // An Administrator may approve loans too, but it is not their day's work.
  const requests = useFirstRequests(useUser().perms.includes('loans.approve'));
  return (
    <>
      <Tiles home={home} />
      {[requests, tasks, meetings, loans].every(({ items }) => items.length === 0) && (
        <Text tone="muted">{t('nothingWaiting')}</Text>
      )}
      {isAdmin && <FirstSteps />}
      <Nearest title={t('requests')} href="/loans?tab=requests">
        {requests.items.map((loan) => (
          <RequestRow key={loan.id} loan={loan} />
        ))}
      </Nearest>
      <Nearest title={t('tasks')} href="/tasks?mine=true">
        {tasks.items.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </Nearest>
      <Nearest title={t('meetings')} href="/meetings?view=week">
        {meetings.items.map((meeting) => (
          <MeetingRow key={meeting.id} meeting={meeting} withDay />
        ))}
      </Nearest>
      <Nearest title={t('loans')} href="/loans?tab=mine">
        {loans.items.map((loan) => (
          <LoanRow key={loan.id} loan={loan} />
        ))}
      </Nearest>
      <MyGoals />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const query = useHome();
  const { displayName } = useUser();
  return (
    <Screen title={t('nav.home')} query={query}>
      <Text variant="greeting">{t(`greetings.${partOfDay()}`, { name: displayName })}</Text>
      <SearchBox label={t('searchDocuments')} onSubmit={(q) => router.push({ pathname: '/search', params: { q } })} />
      <PermissionBanner dismissible />
      <QueryState query={query}>{(home) => <HomeContent home={home} />}</QueryState>
    </Screen>
  );
}
