import { useTranslation } from 'react-i18next';
import { usePeopleSearch } from '../../api/people';
import { Card, Row, Section } from '../../components/ui';

// Groups come first, as an invite can name them.
const STEPS = [
  { name: 'groups', icon: 'account-group-outline', href: '/admin?tab=groups' },
  { name: 'invite', icon: 'account-plus-outline', href: '/admin?tab=invites' },
  { name: 'upload', icon: 'upload', href: '/documents' },
];

/** For the Administrator of a new workspace, until a colleague joins. */
export function FirstSteps() {
  const { t } = useTranslation('home');
  const people = usePeopleSearch('', { limit: 2 });
  if (people.items.length !== 1) return null;
  return (
    <Section title={t('firstSteps.title')}>
      <Card padded={false}>
        {STEPS.map(({ name, icon, href }) => (
          <Row key={name} icon={icon} iconTone="primary" title={t(`firstSteps.${name}`)} href={href} />
        ))}
      </Card>
    </Section>
  );
}
