import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCESS_LEVELS } from '../../../../../domain/permissions';
import {
  FilterChip,
  groupsSource,
  IconButton,
  Inline,
  MenuChip,
  peopleSource,
  PickerDialog,
  rolesSource,
  Stack,
} from '../../../components/ui';
import { space } from '../../../theme';
import { AccessList } from './AccessList';

const SOURCES = { role: rolesSource, group: groupsSource, user: peopleSource };

export function AclEditor({ entries, onChange }) {
  const { t } = useTranslation('documents');
  const [adding, setAdding] = useState(null);
  const levels = ACCESS_LEVELS.map((value) => ({ value, label: t(`access.levels.${value}`) }));

  function add(principal) {
    const entry = {
      principalType: adding,
      principalId: principal.id,
      level: 'view',
      name: SOURCES[adding].labelOf(principal),
    };
    if (!entries.some(({ principalId }) => principalId === principal.id)) onChange([...entries, entry]);
    setAdding(null);
  }

  const renderControls = (entry, name) => (
    <Inline gap={0} wrap={false}>
      <MenuChip
        label={t('access.levelOf', { name })}
        value={entry.level}
        options={levels}
        onChange={(level) => onChange(entries.map((each) => (each === entry ? { ...entry, level } : each)))}
      />
      <IconButton
        label={t('removeNamed', { name })}
        icon="close"
        onPress={() => onChange(entries.filter((each) => each !== entry))}
      />
    </Inline>
  );

  return (
    <Stack gap={space.xs}>
      <AccessList entries={entries} renderControls={renderControls} />
      <Inline rowGap={0}>
        {Object.keys(SOURCES).map((type) => (
          <FilterChip
            key={type}
            icon="plus"
            label={t(`access.principals.${type}`)}
            aria-label={t(`access.add.${type}`)}
            onPress={() => setAdding(type)}
          />
        ))}
      </Inline>
      {adding && (
        <PickerDialog
          title={t(`access.add.${adding}`)}
          source={SOURCES[adding]}
          onPick={add}
          onClose={() => setAdding(null)}
        />
      )}
    </Stack>
  );
}
