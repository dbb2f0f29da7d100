import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/ui';
import { AccessList, InheritedAccess } from '../permissions/AccessList';

export function Access({ document: { id, acl, access, can } }) {
  const { t } = useTranslation('documents');
  return (
    <Section
      title={t('access.title')}
      action={can.manage && { label: t('access.change'), writes: true, href: `/documents/${id}/permissions` }}
    >
      <Card>
        {acl ? (
          <AccessList entries={access.entries} />
        ) : (
          <InheritedAccess entries={access.entries} from={access.inheritedFrom} />
        )}
      </Card>
    </Section>
  );
}
