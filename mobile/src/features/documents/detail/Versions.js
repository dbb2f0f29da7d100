import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Row, Section, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { downloadOf, useOpenDownload } from '../downloads';
import { pickFiles } from '../upload/pickFiles';
import { startUploads } from '../upload/uploads';

const VERSIONS_AT_FIRST = 4;

export function Versions({ document }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const open = useOpenDownload();
  const [showsAll, setShowsAll] = useState(false);
  const { id, versions, can } = document;
  const shown = showsAll ? versions : versions.slice(0, VERSIONS_AT_FIRST);
  const add = async () => startUploads(await pickFiles({ multiple: false }), `/documents/${id}/files`);

  return (
    <Section
      title={t('versions.title')}
      action={
        can.edit && { label: t(versions.length > 0 ? 'versions.add' : 'versions.addFirst'), writes: true, onPress: add }
      }
    >
      <Card padded={versions.length === 0}>
        {versions.length === 0 && <Text tone="muted">{t('versions.none')}</Text>}
        {shown.map((each) => (
          <Row
            key={each.id}
            title={t(each.version === document.version ? 'versions.current' : 'versions.number', {
              version: each.version,
            })}
            subtitle={[each.uploadedByName, format.dateTime(each.uploadedAt), format.size(each.sizeBytes)].join(' · ')}
            right={
              <IconButton
                label={t('versions.download', { version: each.version })}
                icon="download-outline"
                onPress={() => open.run(downloadOf(document, each))}
              />
            }
          />
        ))}
      </Card>
      {shown.length < versions.length && (
        <Button
          variant="text"
          label={t('andMore', { count: versions.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
