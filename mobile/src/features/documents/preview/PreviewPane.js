import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreview } from '../../../api/documents';
import { errorMessage } from '../../../api/errors';
import { EmptyState, IconButton, Inline, QueryState, Text } from '../../../components/ui';
import { HtmlFrame } from '../../../platform/HtmlFrame';
import { makeStyles, space, useTheme } from '../../../theme';

const CANNOT_BE_SHOWN = 422;

function Stepper({ label, previous, next }) {
  const styles = useStyles();
  return (
    <Inline gap={0} wrap={false} style={styles.stepper}>
      <IconButton {...previous} />
      <Text role="status" variant="meta" numberOfLines={2} style={styles.position}>
        {label}
      </Text>
      <IconButton {...next} />
    </Inline>
  );
}

function pageLabel(t, { view, viewCount, page, pageCount, pageUnit, pageName }) {
  const part = t('preview.part', { view, viewCount });
  if (!pageUnit || pageCount < 2) return part;
  return [pageName, t(`preview.position.${pageUnit}`, { page, pageCount })].filter(Boolean).join(' · ');
}

function Controls({ preview, isFinding, onGo }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { view, viewCount, match, matchCount, nextMatch, previousMatch } = preview;
  if (viewCount < 2 && !isFinding) return null;
  return (
    <Inline wrap={false} gap={0} style={[styles.controls, { paddingBottom: bottom }]}>
      {viewCount > 1 && (
        <Stepper
          label={pageLabel(t, preview)}
          previous={{
            label: t('preview.previousPage'),
            icon: 'chevron-left',
            disabled: view === 1,
            onPress: () => onGo({ view: view - 1 }),
          }}
          next={{
            label: t('preview.nextPage'),
            icon: 'chevron-right',
            disabled: view === viewCount,
            onPress: () => onGo({ view: view + 1 }),
          }}
        />
      )}
      {isFinding && (
        <Stepper
          label={match ? t('preview.match', { match, matchCount }) : t('preview.matches', { matchCount })}
          previous={{
            label: t('preview.previousMatch'),
            icon: 'chevron-up',
            disabled: !matchCount,
            onPress: () => onGo({ match: previousMatch }),
          }}
          next={{
            label: t('preview.nextMatch'),
            icon: 'chevron-down',
            disabled: !matchCount,
            onPress: () => onGo({ match: nextMatch }),
          }}
        />
      )}
    </Inline>
  );
}

/** A document's pages with the words of `q` marked. It opens at `page`, and other words start at their first match. */
export function PreviewPane({ id, q = '', page }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const [moved, setMoved] = useState({ q, to: { page } });
  const query = usePreview(id, { q, theme: useTheme().name, ...(moved.q === q && moved.to) });

  return (
    <View style={styles.pane}>
      {query.error?.status === CANNOT_BE_SHOWN ? (
        <EmptyState icon="eye-off-outline" title={t('preview.unavailable')} message={errorMessage(query.error)} />
      ) : (
        <QueryState query={query}>
          {(preview) => (
            <>
              <View style={[styles.pane, query.isPlaceholderData && styles.leaving]}>
                <HtmlFrame html={preview.html} label={t('preview.title')} />
              </View>
              <Controls preview={preview} isFinding={q.trim() !== ''} onGo={(to) => setMoved({ q, to })} />
            </>
          )}
        </QueryState>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: { flex: 1 },
  // The last page stays, faded, until the next has come.
  leaving: { opacity: 0.5 },
  controls: {
    justifyContent: 'space-evenly',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  stepper: { flexShrink: 1 },
  position: { flexShrink: 1, textAlign: 'center' },
}));
