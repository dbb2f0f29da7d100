import { useTranslation } from 'react-i18next';
import { useAction } from '../../../api/useAction';

/** The action that deletes the record of `form` after asking, and then leaves for `back`. */
export function useDeletion(form, remove, { label, name, consequence, back }) {
  const { t } = useTranslation();
  const { run } = useAction(remove, {
    confirm: { title: t('deleteNamed', { name }), message: consequence, confirmLabel: t('delete'), danger: true },
    success: t('deleted'),
    onSuccess: () => form.abandon(back),
  });
  return { label, icon: 'trash-can-outline', danger: true, onPress: run };
}
