import { useTranslation } from 'react-i18next';
import { useGoals } from '../../api/goals';
import { Section } from '../../components/ui';
import { Grid } from '../reports/Grid';
import { GoalCard } from './GoalCard';

const SHOWN = 4;

/** Home's section of the user's own running goals. Someone with none sees nothing. */
export function MyGoals() {
  const { t } = useTranslation('goals');
  const { items } = useGoals({ mine: true, when: 'current', limit: SHOWN });
  if (items.length === 0) return null;
  return (
    <Section title={t('mine')} action={{ label: t('seeAll'), href: '/goals?mine=true' }}>
      <Grid wide={2}>
        {items.map((goal) => (
          <GoalCard key={goal.id} goal={goal} />
        ))}
      </Grid>
    </Section>
  );
}
