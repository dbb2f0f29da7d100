import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { createSynonyms, deleteSynonyms, updateSynonyms, useSynonyms } from '../../api/search';
import { useAction } from '../../api/useAction';
import { FormDialog, PagedList, Row, Screen, Text, TextField, useForm } from '../../components/ui';
import { space } from '../../theme';
import { adminOnly } from '../admin/adminOnly';
import { splitList } from '../documents/typedList';

const PURPOSE = { padding: space.lg };

const termsOf = (text) => splitList(text.replaceAll('=', ','));
const titleOf = ({ terms }) => terms.join(' = ');

function SynonymsDialog({ set, onClose }) {
  const { t } = useTranslation('search');
  const form = useForm({
    defaultValues: { terms: set.terms?.join(', ') ?? '' },
    toBody: ({ terms }) => ({ terms: termsOf(terms) }),
    save: (body) => (set.id ? updateSynonyms(set.id, body) : createSynonyms(body)),
    success: t('saved'),
    onSaved: onClose,
  });

  function validate(text) {
    const terms = termsOf(text);
    if (terms.length < 2 || terms.length > LIMITS.synonymTerms)
      return t('synonyms.count', { limit: LIMITS.synonymTerms });
    return (
      terms.every((term) => term.length <= LIMITS.synonymTerm) || t('synonyms.length', { limit: LIMITS.synonymTerm })
    );
  }

  return (
    <FormDialog form={form} title={t(set.id ? 'synonyms.edit' : 'synonyms.add')} onClose={onClose}>
      <TextField
        name="terms"
        label={t('synonyms.terms')}
        hint={t('synonyms.hint')}
        required
        validate={validate}
        autoFocus
      />
    </FormDialog>
  );
}

export const SynonymsScreen = adminOnly(function Synonyms() {
  const { t } = useTranslation('search');
  const synonyms = useSynonyms();
  const [editing, setEditing] = useState(null);
  const remove = useAction(deleteSynonyms, {
    confirm: (set) => ({ title: t('synonyms.delete'), message: titleOf(set), confirmLabel: t('delete'), danger: true }),
  });
  const add = { label: t('synonyms.add'), icon: 'plus', writes: true, onPress: () => setEditing({}) };

  return (
    <Screen title={t('synonyms.title')} back="/admin" fab={add} query={synonyms} scroll={false}>
      <PagedList
        query={synonyms}
        header={
          synonyms.items.length > 0 && (
            <Text tone="muted" style={PURPOSE}>
              {t('synonyms.purpose')}
            </Text>
          )
        }
        empty={{ icon: 'approximately-equal', title: t('synonyms.none'), message: t('synonyms.purpose') }}
        renderItem={(set) => (
          <Row
            title={titleOf(set)}
            writes
            onPress={() => setEditing(set)}
            menu={[{ label: t('delete'), icon: 'delete-outline', danger: true, onPress: () => remove.run(set) }]}
          />
        )}
      />
      {editing && <SynonymsDialog set={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
});
