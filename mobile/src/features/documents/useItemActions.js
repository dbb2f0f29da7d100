import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { deleteDocument, deleteFolder, restoreDocument } from '../../api/documents';
import { useAction } from '../../api/useAction';
import { toast } from '../../components/ui';
import { MoveDialog } from './browse/MoveDialog';
import { RenameDialog } from './browse/RenameDialog';
import { KINDS } from './kinds';

/** The menus of folders and documents, and the `dialog` that they open, which the screen must render. */
export function useItemActions({ onDeleted } = {}) {
  const { t } = useTranslation('documents');
  const [open, setOpen] = useState(null);
  const restore = useAction(restoreDocument, { success: t('bin.restored') });
  const removals = {
    folder: useAction(deleteFolder, {
      confirm: ({ name }) => ({ title: t('deleteFolder', { name }), confirmLabel: t('delete'), danger: true }),
      success: t('folderDeleted'),
      onSuccess: onDeleted,
    }),
    document: useAction(deleteDocument, {
      confirm: ({ title }) => ({
        title: t('bin.confirm', { title }),
        message: t('bin.explanation', { days: LIMITS.binDays }),
        confirmLabel: t('bin.move'),
        danger: true,
      }),
      onSuccess(_, document) {
        toast(t('bin.moved'), { label: t('bin.undo'), onPress: () => restore.run(document) });
        onDeleted?.();
      },
    }),
  };

  function menuOf(kind, item) {
    const { edit, manage } = item.can;
    const opens = (Dialog) => ({ writes: true, onPress: () => setOpen({ Dialog, kind: KINDS[kind], item }) });
    return [
      edit && !item.isRoot && { label: t('rename'), icon: 'pencil-outline', ...opens(RenameDialog) },
      manage && !item.isRoot && { label: t('move.title'), icon: 'folder-move-outline', ...opens(MoveDialog) },
      manage && {
        label: t('access.title'),
        icon: 'account-lock-outline',
        writes: true,
        href: `${KINDS[kind].path}/${item.id}/permissions`,
      },
      manage &&
        !item.isRoot && {
          label: t('delete'),
          icon: 'delete-outline',
          danger: true,
          onPress: () => removals[kind].run(item),
        },
    ];
  }

  return { menuOf, dialog: open && <open.Dialog kind={open.kind} item={open.item} onClose={() => setOpen(null)} /> };
}
