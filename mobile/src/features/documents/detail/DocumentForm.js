import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits';
import { createDocument, updateDocument, useDocument } from '../../../api/documents';
import { useWorkspace } from '../../../auth/session';
import { FormScreen, SwitchField, Text, TextField, Refused, useForm, WhenLoaded } from '../../../components/ui';
import { goBack } from '../../../navigation/goBack';
import { FolderField } from '../browse/FolderField';
import { AudienceField, toAcl } from '../permissions/AudienceField';
import { joinList, splitList } from '../typedList';

function DetailFields({ isNew }) {
  const { t } = useTranslation('documents');

  function validateTags(text) {
    const tags = splitList(text);
    if (tags.length > LIMITS.tagsPerDocument) return t('fields.tooManyTags', { limit: LIMITS.tagsPerDocument });
    return tags.every((tag) => tag.length <= LIMITS.tag) || t('fields.tagTooLong', { limit: LIMITS.tag });
  }

  return (
    <>
      <TextField name="title" label={t('fields.title')} required maxLength={LIMITS.title} autoFocus={isNew} />
      <TextField name="tags" label={t('fields.tags')} hint={t('fields.tagsHint')} validate={validateTags} />
      <TextField name="description" label={t('fields.description')} multiline maxLength={LIMITS.description} />
    </>
  );
}

/** A document without a file, such as a paper original. */
export function NewDocumentScreen() {
  const { t } = useTranslation('documents');
  const { rootFolderId } = useWorkspace();
  const { folderId = rootFolderId } = useLocalSearchParams();
  const form = useForm({
    defaultValues: { title: '', tags: '', description: '', lendable: true, folderId, acl: null },
    toBody: ({ tags, acl, ...values }) => ({ ...values, tags: splitList(tags), acl: toAcl(acl) }),
    save: createDocument,
    errorFields: { forbidden: 'folderId', not_found: 'folderId' },
    onSaved: ({ id }) => router.replace(`/documents/${id}`),
  });
  const chosenFolderId = useWatch({ control: form.control, name: 'folderId' });
  return (
    <FormScreen form={form} title={t('addPaper')} submitLabel={t('create')} back="/documents">
      <Text tone="muted">{t('about.paper')}</Text>
      <DetailFields isNew />
      <SwitchField name="lendable" label={t('fields.lendable')} hint={t('fields.lendableHint')} />
      <FolderField name="folderId" label={t('fields.folder')} />
      <AudienceField folderId={chosenFolderId} />
    </FormScreen>
  );
}

function EditForm({ document, ...screen }) {
  const { t } = useTranslation();
  const { id, title, tags, description } = document;
  const form = useForm({
    defaultValues: { title, description, tags: joinList(tags) },
    record: document,
    toBody: (values) => ({ ...values, tags: splitList(values.tags) }),
    save: (changes) => updateDocument(id, changes),
    success: t('saved'),
    onSaved: () => goBack(screen.back),
  });
  return (
    <FormScreen form={form} {...screen}>
      <DetailFields />
    </FormScreen>
  );
}

export function EditDocumentScreen() {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams();
  const screen = { title: t('editDetails'), back: `/documents/${id}` };
  return (
    <WhenLoaded query={useDocument(id)} {...screen}>
      {(document) => (document.can.edit ? <EditForm document={document} {...screen} /> : <Refused {...screen} />)}
    </WhenLoaded>
  );
}
