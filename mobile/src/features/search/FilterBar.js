import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, MenuChip, peopleSource, PickerDialog } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { DOCUMENT_TYPES } from '../../../../domain/formats';
import { FolderDialog } from '../documents/browse/FolderDialog';
import { lookOf } from '../documents/fileTypes';
import { DateRangeDialog } from './DateRangeDialog';
import { without } from './searchParams';

// Menu values that no id or period can be.
const OTHER = ':other';
const RANGE = ':range';

function useDateFilter({ from, to }, periods = []) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const period = to ? undefined : periods.find((each) => each.from === from);
  const isRange = !period && Boolean(from || to);
  const rangeLabel = () =>
    t(`range.${from && to ? 'both' : from ? 'from' : 'to'}`, { from: format.date(from), to: format.date(to) });
  return {
    value: isRange ? RANGE : period?.value,
    options: [
      ...periods.map(({ value, count }) => ({ value, count, label: t(`periods.${value}`) })),
      isRange && { value: RANGE, label: rangeLabel() },
      { value: OTHER, label: t('other.date') },
    ],
  };
}

/** One menu for each filter, listing its values with the number of documents that each would leave. */
export function FilterBar({ search, facets = {}, onChange }) {
  const { t } = useTranslation(['search', 'documents']);
  const [dialog, setDialog] = useState(null);
  const dates = useDateFilter(search, facets.date);
  const close = () => setDialog(null);

  function chooseInDialog(changes) {
    close();
    onChange(changes);
  }

  function choose(filter, value) {
    if (!value) onChange(without(filter));
    else if (value === OTHER || value === RANGE) setDialog(filter);
    else if (filter === 'date')
      onChange({ from: facets.date.find((period) => period.value === value).from, to: undefined });
    else onChange({ [filter]: value });
  }

  const types = DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`documents:types.${value}`),
    icon: lookOf(value).icon,
    count: facets.type && (facets.type.find((each) => each.value === value)?.count ?? 0),
  }));
  const withOther = (filter) => [...(facets[filter] ?? []), { value: OTHER, label: t(`other.${filter}`) }];
  const menus = {
    type: { value: search.type, options: types },
    folder: { value: search.folder, options: withOther('folder') },
    owner: { value: search.owner, options: withOther('owner') },
    date: dates,
    tag: { value: search.tag, options: facets.tag ?? [] },
  };
  // On a phone the row runs off the screen, and a filter in force must not hide there.
  const offered = Object.entries(menus).filter(([, { options }]) => options.length > 0);
  const chosenFirst = sortBy(offered, ([, { value }]) => !value);
  const chosen = offered.filter(([, { value }]) => value).map(([filter]) => filter);

  return (
    <>
      <ChipRow subject={chosen.join()}>
        {chosenFirst.map(([filter, menu]) => (
          <MenuChip
            key={filter}
            label={t(`filters.${filter}`)}
            clearable
            onChange={(value) => choose(filter, value)}
            {...menu}
          />
        ))}
      </ChipRow>
      {dialog === 'folder' && (
        <FolderDialog
          title={t('filters.folder')}
          onPick={({ id, isRoot }) => chooseInDialog({ folder: isRoot ? undefined : id })}
          onClose={close}
        />
      )}
      {dialog === 'owner' && (
        <PickerDialog
          title={t('filters.owner')}
          source={peopleSource}
          onPick={({ id }) => chooseInDialog({ owner: id })}
          onClose={close}
        />
      )}
      {dialog === 'date' && <DateRangeDialog range={search} onChoose={chooseInDialog} onClose={close} />}
    </>
  );
}
