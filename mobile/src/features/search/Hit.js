import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';
import { IconButton, Inline, StatusChip, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { makeStyles, space, useIsWide } from '../../theme';
import { DocumentChips } from '../documents/DocumentChips';
import { FileIcon } from '../documents/FileIcon';
import { placeOf } from '../documents/places';

const unbroken = (text) => text.replaceAll(' ', '\u00a0');

function marked(parts, style) {
  return parts.map(({ text, hit }, index) =>
    hit ? (
      <Span key={index} style={style}>
        {text}
      </Span>
    ) : (
      text
    ),
  );
}

/** `onOpen(hit)` gives where a tap leads. */
export const Hit = memo(function Hit({ hit, onOpen }) {
  const { t } = useTranslation(['search', 'documents']);
  const format = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const { snippet, snippetCut, matchedIn, page, pageUnit } = hit;
  const where = page && pageUnit && t(`onPage.${pageUnit}`, { page });
  const reason = [t(`matchedIn.${matchedIn}`), matchedIn === 'text' ? where : where && t('passageFrom', { where })];

  return (
    <View style={styles.row}>
      <Touchable style={styles.main} onPress={() => router.push(onOpen(hit))}>
        <FileIcon type={hit.type} />
        <View style={styles.texts}>
          <Text variant="item" numberOfLines={2} style={styles.besideButton}>
            {marked(hit.titleParts, styles.mark)}
          </Text>
          <Text variant="meta" tone="muted" numberOfLines={2}>
            {[
              t(`documents:types.${hit.type ?? 'paper'}`),
              placeOf(hit),
              hit.ownerName,
              unbroken(format.date(hit.updatedAt)),
            ].join('\u00a0· ')}
          </Text>
          {snippet.length > 0 && (
            <Text variant={isWide ? 'body' : 'meta'}>
              {snippetCut.start && '… '}
              {marked(snippet, styles.mark)}
              {snippetCut.end && ' …'}
            </Text>
          )}
          <Inline gap={space.sm}>
            {matchedIn && (
              <Text variant="meta" tone="primary">
                {reason.filter(Boolean).join(' · ')}
              </Text>
            )}
            {hit.matchedTags.map((tag) => (
              <StatusChip key={tag} label={tag} icon="tag-outline" tone="primary" />
            ))}
            <DocumentChips document={hit} />
          </Inline>
        </View>
      </Touchable>
      <IconButton
        label={t('details', { title: hit.title })}
        icon="information-outline"
        href={`/documents/${hit.id}`}
        style={styles.details}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  main: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  texts: { flex: 1, gap: space.xs },
  besideButton: { marginRight: space.xl + space.sm },
  details: { position: 'absolute', top: space.xs, right: space.xs },
  mark: { fontWeight: '700', color: colors.text, backgroundColor: colors.highlight },
}));
