import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, SearchBox, Stack } from '../../../components/ui';
import { filterRows, nextOrder, sortRows } from './rows';
import { HeadRow, TableRow } from './TableRow';

const ROWS_AT_ONCE = 25;

/** A sortable breakdown. `propsOf(row)` gives a TableRow's links and bar. Sorting and finding cover every row, drawn or not. */
export function Table({ rows, total, columns, propsOf, initialOrder = {}, ...head }) {
  const { t, i18n } = useTranslation('reports');
  const [order, setOrder] = useState(initialOrder);
  const [q, setQ] = useState('');
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const isLong = rows.length > ROWS_AT_ONCE;
  const found = useMemo(
    () => sortRows(isLong ? filterRows(rows, q) : rows, order, i18n.language),
    [rows, isLong, q, order, i18n.language],
  );
  const hidden = found.length - limit;

  return (
    <Stack>
      {isLong && <SearchBox label={t('table.find')} value={q} onSearch={setQ} />}
      <Card padded={false}>
        <HeadRow {...head} columns={columns} order={order} onSort={(key) => setOrder(nextOrder(order, key))} />
        {found.slice(0, limit).map((row) => (
          <TableRow key={row.id} row={row} columns={columns} {...propsOf(row)} />
        ))}
        {found.length === 0 && <EmptyState icon="magnify" title={t('nothingFound')} />}
        {hidden > 0 && (
          <Button
            variant="text"
            label={t('table.more', { hidden })}
            onPress={() => setLimit(limit + 2 * ROWS_AT_ONCE)}
          />
        )}
        <TableRow isTotal row={{ ...total.figures, name: t('table.total') }} columns={columns} linkOf={total.linkOf} />
      </Card>
    </Stack>
  );
}
