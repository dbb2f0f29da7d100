import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDocument } from '../../../api/documents';
import { useSimilarDocuments } from '../../../api/search';
import { useAction } from '../../../api/useAction';
import {
  Button,
  Card,
  FilterChip,
  IconButton,
  Inline,
  LabelValue,
  Row,
  Section,
  Text,
  Toggle,
} from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import { Breadcrumbs } from '../browse/Breadcrumbs';
import { downloadOf, useOpenDownload } from '../downloads';
import { FileIcon } from '../FileIcon';
import { AccessList, InheritedAccess } from '../permissions/AccessList';
import { placeOf } from '../places';
import { pickFiles } from '../upload/pickFiles';
import { startUploads } from '../upload/uploads';

const VERSIONS_AT_FIRST = 4;
const CHIPS = { columnGap: space.sm };

export function Details({ document }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { id, tags, can } = document;
  const setLendable = useAction((lendable) => updateDocument(id, { lendable }));
  return (
    <Section
      title={t('details')}
      action={can.edit && { label: t('edit'), writes: true, href: `/documents/${id}/edit` }}
    >
      <Card>
        <LabelValue label={t('fields.folder')}>
          <Breadcrumbs folders={document.path} last={2} />
        </LabelValue>
        {tags.length > 0 && (
          <LabelValue label={t('fields.tags')}>
            <Inline gap={0} style={CHIPS}>
              {tags.map((tag) => (
                <FilterChip key={tag} label={tag} icon="tag-outline" href={{ pathname: '/search', params: { tag } }} />
              ))}
            </Inline>
          </LabelValue>
        )}
        <Inline gap={space.xl}>
          <LabelValue label={t('fields.owner')} value={document.ownerName} />
          <LabelValue label={t('fields.updated')} value={format.dateTime(document.updatedAt)} />
        </Inline>
        <LabelValue label={t('fields.created')} value={format.dateTime(document.createdAt)} />
        <LabelValue label={t('fields.fileName')} value={document.fileName} />
        {can.setLendable && (
          <Toggle
            label={t('fields.lendable')}
            hint={t('fields.lendableHint')}
            value={document.lendable}
            onChange={setLendable.run}
          />
        )}
      </Card>
    </Section>
  );
}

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

export function Access({ document: { id, acl, access, can } }) {
  const { t } = useTranslation('documents');
  return (
    <Section
      title={t('access.title')}
      action={can.manage && { label: t('access.change'), writes: true, href: `/documents/${id}/permissions` }}
    >
      <Card>
        {acl ? (
          <AccessList entries={access.entries} />
        ) : (
          <InheritedAccess entries={access.entries} from={access.inheritedFrom} />
        )}
      </Card>
    </Section>
  );
}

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
