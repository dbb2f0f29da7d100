import { useTranslation } from 'react-i18next';
import { getFolder } from '../../../api/documents';
import { useAction } from '../../../api/useAction';
import { confirm } from '../../../components/ui';
import { usePrincipalName } from '../permissions/usePrincipalName';
import { folderName } from '../places';
import { FolderDialog } from './FolderDialog';

export function MoveDialog({ kind, item, onClose }) {
  const { t } = useTranslation('documents');
  const nameOf = usePrincipalName();

  // What inherits its permissions changes readers by moving, so the new ones are named first.
  async function moveTo(folder) {
    const { entries } = (await getFolder(folder.id)).access;
    const agreed = await confirm({
      title: t('move.confirm', { name: kind.nameOf(item), folder: folderName(folder) }),
      message: item.acl
        ? t('move.keepsAccess')
        : t('move.readers', { names: entries.map(nameOf).join(', ') || t('access.adminsOnly') }),
      confirmLabel: t('move.title'),
    });
    return agreed && kind.update(item.id, { [kind.parentField]: folder.id });
  }

  const move = useAction(moveTo, {
    success: (moved) => moved && t('move.done'),
    onSuccess: (moved) => moved && onClose(),
  });
  return (
    <FolderDialog
      title={t('move.to', { name: kind.nameOf(item) })}
      hiddenId={item.id}
      canPick={(folder) => folder.can.edit && folder.id !== item[kind.parentField]}
      onPick={move.run}
      onClose={onClose}
    />
  );
}
