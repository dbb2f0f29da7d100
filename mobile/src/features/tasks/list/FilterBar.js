import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TASK_STATUSES } from '../../../../../domain/tasks.js';
import { usePermission, useUser } from '../../../auth/session';
import { FilterChip, Inline, MenuChip, PickerDialog, groupsSource } from '../../../components/ui';
import { projectsSource } from '../../projects/projectsSource';

function PickerChip({ label, source, params, value, onChange }) {
  const [open, setOpen] = useState(false);
  const chosen = source.useChosen(value ? [value] : []).items.find((item) => item.id === value);

  function pick(item) {
    setOpen(false);
    onChange(item.id);
  }
  return (
    <>
      <FilterChip
        label={chosen ? source.labelOf(chosen) : label}
        trailingIcon="chevron-down"
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
        onRemove={value && (() => onChange(undefined))}
      />
      {open && (
        <PickerDialog title={label} source={source} params={params} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function FilterBar({ filters }) {
  const { t } = useTranslation('tasks');
  const { groupIds, ledGroupIds } = useUser();
  const isAdmin = usePermission('admin');
  const ownGroupIds = [...groupIds, ...ledGroupIds];
  const setter = (name) => (value) => router.setParams({ [name]: value });
  const toggle = (name, value, selected) => ({ selected, onPress: () => setter(name)(selected ? undefined : value) });
  const statuses = TASK_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));
  return (
    <Inline rowGap={0}>
      <FilterChip label={t('filters.mine')} {...toggle('mine', 'true', filters.mine)} />
      <FilterChip label={t('filters.overdue')} {...toggle('due', 'overdue', filters.due === 'overdue')} />
      <FilterChip label={t('filters.today')} {...toggle('due', 'today', filters.due === 'today')} />
      <PickerChip
        label={t('project')}
        source={projectsSource}
        value={filters.projectId}
        onChange={setter('projectId')}
      />
      {(isAdmin || ownGroupIds.length > 0 || Boolean(filters.groupId)) && (
        <PickerChip
          label={t('filters.group')}
          source={groupsSource}
          params={isAdmin ? undefined : { ids: ownGroupIds }}
          value={filters.groupId}
          onChange={setter('groupId')}
        />
      )}
      {!filters.isBoard && (
        <MenuChip label={t('status')} value={filters.status} options={statuses} onChange={setter('status')} clearable />
      )}
    </Inline>
  );
}
