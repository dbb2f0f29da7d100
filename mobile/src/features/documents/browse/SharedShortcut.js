import { useTranslation } from 'react-i18next';
import { useSharedDocuments, useSharedFolders } from '../../../api/documents';
import { Row } from '../../../components/ui';
import { FileIcon } from '../FileIcon';
import { viewHref } from '../places';

/** Leads from the top folder to what no folder there holds, if there is any. */
export function SharedShortcut() {
  const { t } = useTranslation('documents');
  const lists = [useSharedFolders(), useSharedDocuments()];
  if (lists.every(({ items }) => items.length === 0)) return null;
  return <Row title={t('views.shared')} left={<FileIcon type="shared" />} href={viewHref('shared')} />;
}
