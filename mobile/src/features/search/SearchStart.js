import { useTranslation } from 'react-i18next';
import { clearRecentSearches, deleteSavedSearch, useRecentSearches, useSavedSearches } from '../../api/search';
import { useAction } from '../../api/useAction';
import { Card, FilterChip, Inline, Row, Section, Stack, Text } from '../../components/ui';
import { space } from '../../theme';
import { fromStored, hasFilters } from './searchParams';
import { useGutter } from './useGutter';

function SavedSearches({ onChange }) {
  const { t } = useTranslation('search');
  const { items } = useSavedSearches();
  const remove = useAction(deleteSavedSearch, {
    confirm: ({ name }) => ({ title: t('deleteSaved', { name }), confirmLabel: t('delete'), danger: true }),
  });
  if (items.length === 0) return null;

  const describe = ({ name, q, filters }) =>
    [q.trim() !== name && q.trim(), hasFilters(filters) && t('withFilters')].filter(Boolean).join(' · ');
  return (
    <Section title={t('savedSearches')}>
      <Card padded={false}>
        {items.map((saved) => (
          <Row
            key={saved.id}
            icon="bookmark-outline"
            title={saved.name}
            subtitle={describe(saved)}
            onPress={() => onChange(fromStored(saved))}
            menu={[{ label: t('delete'), icon: 'delete-outline', danger: true, onPress: () => remove.run(saved) }]}
          />
        ))}
      </Card>
    </Section>
  );
}

function RecentSearches({ onChange }) {
  const { t } = useTranslation('search');
  const { items } = useRecentSearches();
  const clear = useAction(clearRecentSearches);
  if (items.length === 0) return null;

  return (
    <Section title={t('recentSearches')} action={{ label: t('clear'), onPress: () => clear.run() }}>
      <Inline gap={space.sm}>
        {items.map((recent) => (
          <FilterChip
            key={recent.id}
            label={recent.q}
            icon={hasFilters(recent.filters) ? 'filter-outline' : 'history'}
            onPress={() => onChange(fromStored(recent))}
          />
        ))}
      </Inline>
    </Section>
  );
}

/** Shown until something is typed or chosen, above the newest documents. */
export function SearchStart({ hasDocuments, onChange }) {
  const { t } = useTranslation('search');
  return (
    <Stack style={useGutter()}>
      <Text variant="meta" tone="muted">
        {t('tips.short')}
      </Text>
      <RecentSearches onChange={onChange} />
      <SavedSearches onChange={onChange} />
      {hasDocuments && <Section title={t('newest')} />}
    </Stack>
  );
}
