import { Dialog } from '../../../components/ui';
import { FolderTree } from './FolderTree';

export function FolderDialog({ title, onClose, ...tree }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <FolderTree {...tree} />
    </Dialog>
  );
}
