import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDocumentsById, useUnableToOpen } from '../../../api/documents';
import { Notice, PickerField, Stack } from '../../../components/ui';
import { documentsSource } from './documentsSource';

/** Attaches documents by id. `known` are those whose titles are at hand; `recipientIds` are users and groups. */
export function DocumentsField({ known = [], recipientIds = [], ...field }) {
  const { t } = useTranslation('documents');
  const unable = useUnableToOpen(useWatch({ name: field.name }) ?? [], recipientIds.filter(Boolean));

  function useChosen(ids) {
    const others = useDocumentsById(ids.filter((id) => !known.some((document) => document.id === id)));
    return { ...others, items: [...known, ...others.items] };
  }

  const people = ({ names, count }) =>
    count > names.length
      ? t('attach.andOthers', { names: names.join(', '), count: count - names.length })
      : names.join(', ');

  return (
    <Stack>
      <PickerField multiple source={{ ...documentsSource, useChosen }} {...field} />
      {unable.map((each) => (
        <Notice
          key={each.documentId}
          tone="warning"
          message={t('attach.cannotOpen', { title: each.title, people: people(each) })}
        />
      ))}
    </Stack>
  );
}
