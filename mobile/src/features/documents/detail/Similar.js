import { useTranslation } from 'react-i18next';
import { useSimilarDocuments } from '../../../api/search';
import { Card, Row, Section } from '../../../components/ui';
import { FileIcon } from '../FileIcon';
import { placeOf } from '../places';

export function Similar({ document }) {
  const { t } = useTranslation('documents');
  const { items } = useSimilarDocuments(document.id);
  if (items.length === 0) return null;
  return (
    <Section title={t('similar')}>
      <Card padded={false}>
        {items.map((hit) => (
          <Row
            key={hit.id}
            title={hit.title}
            subtitle={placeOf(hit)}
            left={<FileIcon type={hit.type} size={32} />}
            href={`/documents/${hit.id}`}
          />
        ))}
      </Card>
    </Section>
  );
}
