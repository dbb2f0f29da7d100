import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FORMATS, TEXT_PROBLEMS } from '../../../../../domain/formats';
import { READING_LIMITS } from '../../../../../domain/limits';
import { retryText } from '../../../api/documents';
import { useAction } from '../../../api/useAction';
import { Button, ButtonRow, Card, Inline, Notice, Stack, StatusChip, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n/format';
import { HAS_SHARE_SHEET } from '../../../platform/files';
import { space } from '../../../theme';
import { DocumentChips } from '../DocumentChips';
import { downloadOf, useDownloads, useOpenDownload } from '../downloads';
import { FileIcon } from '../FileIcon';

/** Why a search cannot find the document by its text, or by all of it. */
export function TextNotice({ document }) {
  const { t } = useTranslation('documents');
  const retry = useAction(retryText);
  const { textStatus, textProblem, can } = document;
  if (textStatus === 'pending') return <Notice icon="text-recognition" message={t('text.beingRead')} />;
  if (!textProblem) return null;

  const mayHelp = can.edit && TEXT_PROBLEMS[textProblem] !== 'none';
  return (
    <Notice
      tone="warning"
      message={`${t(`text.problems.${textProblem}`, READING_LIMITS)} ${t(textStatus === 'ready' ? 'text.partlySearchable' : 'text.foundByTitle')}`}
      action={mayHelp && { label: t('text.readAgain'), busy: retry.busy, onPress: () => retry.run(document) }}
    />
  );
}

/** What the document is, and the main things to do with it. */
export function Summary({ document, offersPreview }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const open = useOpenDownload();
  const file = downloadOf(document);
  const isKept = useDownloads(({ files }) => files.some(({ key }) => key === file.key));
  const { id, version, pageCount, lendable, loanStatus } = document;
  const unit = FORMATS[document.format]?.pageUnit;
  const facts = [
    t(`types.${document.type ?? 'paper'}`),
    version > 0 && format.size(document.sizeBytes),
    unit && pageCount && t(`counts.${unit}`, { count: pageCount }),
  ];
  const buttons = [
    version > 0 &&
      offersPreview && { label: t('preview.title'), icon: 'eye-outline', href: `/documents/${id}/preview` },
    version > 0 && {
      ...(HAS_SHARE_SHEET
        ? { label: t('openOrShare'), icon: 'share-variant-outline' }
        : { label: t('download'), icon: 'download-outline' }),
      busy: open.busy,
      onPress: () => open.run(file),
    },
    lendable && {
      label: t('borrow'),
      icon: 'book-arrow-right-outline',
      writes: true,
      disabled: loanStatus !== 'available',
      href: `/loans/new?documentId=${id}`,
    },
  ].filter(Boolean);

  return (
    <Card>
      <Inline wrap={false} gap={space.md} style={styles.top}>
        <FileIcon type={document.type} size={48} />
        <Stack gap={space.xs} style={styles.names}>
          <Text role="heading" aria-level={2} variant="header" selectable>
            {document.title}
          </Text>
          <Text variant="meta" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <Inline gap={space.xs}>
            <DocumentChips document={document} />
            {isKept && <StatusChip label={t('keptOffline')} icon="check" />}
          </Inline>
        </Stack>
      </Inline>
      {document.description !== '' && <Text selectable>{document.description}</Text>}
      <ButtonRow>
        {buttons.map((button, index) => (
          <Button key={button.label} variant={index === 0 ? 'primary' : 'outline'} {...button} />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, names: { flex: 1 } });
