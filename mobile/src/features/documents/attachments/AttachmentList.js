import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui';
import { FileIcon } from '../FileIcon';

export function AttachmentList({ documents, onRemove }) {
  const { t } = useTranslation('documents');
  return documents.map((document) => (
    <Row
      key={document.id}
      title={document.title}
      left={<FileIcon type={document.type} size={32} />}
      href={`/documents/${document.id}`}
      menu={onRemove && [{ label: t('remove'), icon: 'close', writes: true, onPress: () => onRemove(document) }]}
    />
  ));
}
