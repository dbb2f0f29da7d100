import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow, FilterChip, Inline, MenuChip, Notice, Stack, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { space } from '../../theme';
import { lookOf } from '../documents/fileTypes';
import { hasWords } from './searchParams';
import { useGutter } from './useGutter';

const ORDERS = ['relevance', 'newest'];

/** A shortcut to the type filter, while there is a choice to make. */
const TypeChips = memo(function TypeChips({ counts = [], onChange }) {
  const { t } = useTranslation('documents');
  if (counts.length < 2) return null;
  return (
    <ChipRow>
      {counts.map(({ value, count }) => (
        <FilterChip
          key={value}
          label={t(`types.${value}`)}
          icon={lookOf(value).icon}
          count={count}
          onPress={() => onChange({ type: value })}
        />
      ))}
    </ChipRow>
  );
});

const OrderMenu = memo(function OrderMenu({ sort = ORDERS[0], onChange }) {
  const { t } = useTranslation('search');
  return (
    <MenuChip
      label={t('order.title')}
      value={sort}
      options={ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
      onChange={(chosen) => onChange({ sort: chosen === ORDERS[0] ? undefined : chosen })}
    />
  );
});

/** What stands above the hits: their types and number, their order, and how the words were understood. */
export function ResultsHeader({ search, reply, facets, tools, onChange }) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const { total, totalIsExact, correctedQuery, partial } = reply;
  const asTyped = { label: t('searchAsTyped', { q: search.q?.trim() }), onPress: () => onChange({ asTyped: 'true' }) };

  return (
    <Stack gap={space.xs} style={useGutter()}>
      {!search.type && <TypeChips counts={facets?.type} onChange={onChange} />}
      {correctedQuery && (
        <Notice
          icon="spellcheck"
          tone="primary"
          message={t('showingFor', { q: correctedQuery.trim() })}
          action={asTyped}
        />
      )}
      {partial && <Notice icon="approximately-equal" tone="warning" message={t('partial')} />}
      {total > 0 && (
        <Inline spread>
          <View role="status">
            <Text variant="meta" tone="muted">
              {t(totalIsExact ? 'total' : 'totalAtLeast', { count: total, number: format.number(total) })}
            </Text>
          </View>
          {tools}
          {!tools && hasWords(search) && <OrderMenu sort={search.sort} onChange={onChange} />}
        </Inline>
      )}
    </Stack>
  );
}
