import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateTask } from '../../../api/tasks';
import { Card, FormDialog, Section, Text, useForm } from '../../../components/ui';
import { AttachmentList } from '../../documents/attachments/AttachmentList';
import { DocumentsField } from '../../documents/attachments/DocumentsField';

function AttachDialog({ task, onClose }) {
  const { t } = useTranslation('tasks');
  const form = useForm({
    defaultValues: { documentIds: task.documentIds },
    record: task,
    save: (changes) => updateTask(task.id, changes),
    success: t('saved'),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('attachDocuments')} onClose={onClose}>
      <DocumentsField
        name="documentIds"
        label={t('documents')}
        known={task.documents}
        recipientIds={[task.assigneeId]}
      />
    </FormDialog>
  );
}

export function Attachments({ task }) {
  const { t } = useTranslation('tasks');
  const [attaching, setAttaching] = useState(false);
  const hasAny = task.documents.length > 0;
  if (!hasAny && !task.can.attach) return null;
  const attach = {
    label: t(hasAny ? 'changeAttached' : 'attach'),
    icon: 'paperclip',
    writes: true,
    onPress: () => setAttaching(true),
  };
  return (
    <Section title={t('documents')} action={task.can.attach && attach}>
      {hasAny ? (
        <Card padded={false}>
          <AttachmentList documents={task.documents} />
        </Card>
      ) : (
        <Text tone="muted">{t('nothingAttached')}</Text>
      )}
      {attaching && <AttachDialog task={task} onClose={() => setAttaching(false)} />}
    </Section>
  );
}
