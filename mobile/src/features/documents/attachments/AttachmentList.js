import { Row } from '../../../components/ui';
import { FileIcon } from '../FileIcon';

export function AttachmentList({ documents }) {
  return documents.map((document) => (
    <Row
      key={document.id}
      title={document.title}
      left={<FileIcon type={document.type} size={32} />}
      href={`/documents/${document.id}`}
    />
  ));
}
