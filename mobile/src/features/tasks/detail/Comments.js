import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits.js';
import { addComment, useComments } from '../../../api/tasks';
import {
  Avatar,
  Button,
  Card,
  Form,
  Inline,
  QueryState,
  Section,
  Stack,
  Text,
  TextField,
  useForm,
  useLeaveGuard,
} from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';

function Comment({ comment }) {
  const format = useFormat();
  return (
    <Inline wrap={false} gap={space.md} style={{ alignItems: 'flex-start' }}>
      <Avatar name={comment.authorName} size={32} />
      <Stack gap={2} style={{ flex: 1 }}>
        <Text variant="meta" tone="muted">
          {`${comment.authorName} · ${format.dateTime(comment.createdAt)}`}
        </Text>
        <Text selectable>{comment.body}</Text>
      </Stack>
    </Inline>
  );
}

export function Comments({ taskId }) {
  const { t } = useTranslation('tasks');
  const comments = useComments(taskId);
  const form = useForm({
    defaultValues: { body: '' },
    save: (values) => addComment(taskId, values),
    onSaved: () => form.reset({ body: '' }),
  });
  useLeaveGuard(form);
  return (
    <Section title={t('comments')}>
      <Card style={{ gap: space.lg }}>
        <QueryState query={comments} rows={1}>
          {() => comments.items.map((comment) => <Comment key={comment.id} comment={comment} />)}
        </QueryState>
        <Form form={form} style={{ gap: space.sm }}>
          <TextField name="body" label={t('addComment')} multiline required maxLength={LIMITS.comment} />
          <Inline>
            <Button label={t('send')} icon="send" variant="outline" busy={form.busy} onPress={form.submit} />
          </Inline>
        </Form>
      </Card>
    </Section>
  );
}
