import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDelegation, endDelegation, useDelegations } from '../../api/projects';
import { useAction } from '../../api/useAction';
import { useUser } from '../../auth/session';
import {
  Button,
  Card,
  DateTimeField,
  FormDialog,
  PeopleField,
  QueryState,
  Row,
  Section,
  Text,
  useForm,
} from '../../components/ui';
import { useFormat } from '../../i18n/format';

function DelegateDialog({ projectId, projectName, onClose }) {
  const { t } = useTranslation('projects');
  const form = useForm({
    defaultValues: { toUserId: null, expiresAt: null },
    save: (values) => createDelegation({ ...values, projectId, perms: ['tasks.assign'] }),
    success: ({ toUserName }) => t('delegated', { name: toUserName }),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('delegateTitle')} submitLabel={t('delegate')} onClose={onClose}>
      <Text tone="muted">{t('delegateHelp', { project: projectName })}</Text>
      <PeopleField name="toUserId" label={t('person')} required />
      <DateTimeField name="expiresAt" label={t('until')} hint={t('untilHint')} />
    </FormDialog>
  );
}

function DelegationRow({ delegation }) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const { id, toUserId, toUserName, fromUserName, expiresAt, can } = delegation;
  const label = t(useUser().id === toUserId ? 'giveUp' : 'takeBack');
  const end = useAction(() => endDelegation(id), {
    confirm: { title: t('ending'), message: t('endingHelp', { name: toUserName }), confirmLabel: label, danger: true },
    success: t('ended'),
  });
  return (
    <Row
      title={toUserName}
      subtitle={t(expiresAt ? 'givenUntil' : 'given', { name: fromUserName, time: format.dateTime(expiresAt) })}
      right={can.end && <Button variant="text" danger label={label} busy={end.busy} onPress={end.run} />}
    />
  );
}

export function Delegations({ projectId, projectName, mayDelegate }) {
  const { t } = useTranslation('projects');
  const [delegating, setDelegating] = useState(false);
  const delegations = useDelegations(projectId);
  const delegate = {
    label: t('delegate'),
    icon: 'account-key-outline',
    writes: true,
    onPress: () => setDelegating(true),
  };
  return (
    <Section title={t('delegations')} action={mayDelegate && delegate}>
      <QueryState query={delegations} rows={1}>
        {() =>
          delegations.items.length === 0 ? (
            <Text tone="muted">{t('noDelegations', { project: projectName })}</Text>
          ) : (
            <Card padded={false}>
              {delegations.items.map((delegation) => (
                <DelegationRow key={delegation.id} delegation={delegation} />
              ))}
            </Card>
          )
        }
      </QueryState>
      {delegating && (
        <DelegateDialog projectId={projectId} projectName={projectName} onClose={() => setDelegating(false)} />
      )}
    </Section>
  );
}
