import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { FilterChip } from '../chips';
import { Dialog } from '../overlay/Dialog';
import { Icon } from '../Icon';
import { Inline } from '../layout';
import { PagedList } from '../list/PagedList';
import { Row } from '../Row';
import { SearchBox } from '../SearchBox';
import { FieldFrame } from './FieldFrame';
import { OpenerBox } from './OpenerBox';
import { useField } from './useField';

// A group may have thousands of members; their names are fetched and drawn a batch at a time.
const CHIPS_AT_ONCE = 30;

/** Searches `source` as the user types. With `chosenIds` it shows ticks and has a Done button. */
export function PickerDialog({ title, source, params, chosenIds, onPick, onClose }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const results = source.useSearch(q.trim(), params);

  function renderChoice(item) {
    const checked = chosenIds?.includes(item.id);
    const tick = (
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={checked ? 'primary' : 'muted'} />
    );
    const asCheckbox = chosenIds && { role: 'checkbox', 'aria-checked': checked, left: tick };
    return (
      <Row
        title={source.labelOf(item)}
        subtitle={source.detailOf?.(item)}
        onPress={() => onPick(item)}
        {...asCheckbox}
      />
    );
  }

  return (
    <Dialog
      title={title}
      scroll={false}
      onClose={onClose}
      actions={[chosenIds && { label: t('done'), onPress: onClose }]}
    >
      <SearchBox label={t('search')} value={q} onSearch={setQ} autoFocus style={styles.search} />
      <PagedList query={results} renderItem={renderChoice} empty={{ icon: 'magnify', title: t('nothingFound') }} />
    </Dialog>
  );
}

/** `onChange` gets the id, or ids, and then the item that was picked. */
function Picker({ source, params, multiple, value, onChange, required, hint, style, ...field }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState({});
  const [chipCount, setChipCount] = useState(CHIPS_AT_ONCE);
  const ids = [value].flat().filter(Boolean);
  const shownIds = ids.slice(0, chipCount);
  const known = source.useChosen(shownIds.filter((id) => !picked[id]));

  function nameOf(id) {
    const item = picked[id] ?? known.items.find((candidate) => candidate.id === id);
    if (item) return source.labelOf(item);
    return known.isFetching ? '…' : t('unavailable');
  }

  const remove = (id) => onChange(ids.filter((other) => other !== id));

  function pick(item) {
    setPicked({ ...picked, [item.id]: item });
    if (!multiple) {
      setOpen(false);
      onChange(item.id, item);
    } else if (ids.includes(item.id)) remove(item.id);
    else onChange([...ids, item.id], item);
  }

  return (
    <FieldFrame label={field.label} hint={hint} error={field.error} style={style}>
      <OpenerBox
        icon={multiple ? 'plus' : 'chevron-down'}
        text={!multiple && value ? nameOf(value) : ''}
        placeholder={multiple ? t('addMore') : undefined}
        onPress={() => setOpen(true)}
        onClear={required ? undefined : () => onChange(null)}
        {...field}
      />
      {multiple && ids.length > 0 && (
        <Inline rowGap={0}>
          {shownIds.map((id) => (
            <FilterChip key={id} label={nameOf(id)} onRemove={() => remove(id)} disabled={field.disabled} />
          ))}
          {ids.length > chipCount && (
            <FilterChip
              label={t('andMore', { count: ids.length - chipCount })}
              onPress={() => setChipCount(chipCount + CHIPS_AT_ONCE)}
            />
          )}
        </Inline>
      )}
      {open && (
        <PickerDialog
          title={field.label}
          source={source}
          params={params}
          chosenIds={multiple ? ids : undefined}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export const PickerField = (props) => <Picker {...useField(props)} />;

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});
