import { useTranslation } from 'react-i18next';
import { updateDocument } from '../../../api/documents';
import { useAction } from '../../../api/useAction';
import { Card, FilterChip, Inline, LabelValue, Section, Toggle } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { space } from '../../../theme';
import { Breadcrumbs } from '../browse/Breadcrumbs';

export function Details({ document }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { id, tags, can } = document;
  const setLendable = useAction((lendable) => updateDocument(id, { lendable }), {
    confirm: (lendable) =>
      !lendable && {
        title: t('stopLending.title'),
        message: t('stopLending.message'),
        confirmLabel: t('stopLending.confirm'),
        danger: true,
      },
  });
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
            <Inline rowGap={0}>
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
