import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_SCOPES } from '../../../../../domain/goals';
import { useScopeTypes } from '../../../api/reports';
import { FilterChip, Menu, PickerDialog } from '../../../components/ui';
import { SCOPE_ICONS, scopeSource } from '../scopeSource';

export function ScopeChooser({ scope, name, onChange }) {
  const { t } = useTranslation('reports');
  const types = useScopeTypes().data?.types ?? ['me'];
  const [picking, setPicking] = useState(null);
  const label = (GOAL_SCOPES.includes(scope) && name) || t(`scopes.${scope}`);

  const items = types.map((type) => ({
    label: t(`scopes.${type}`),
    icon: SCOPE_ICONS[type],
    selected: type === scope,
    onPress: () => (GOAL_SCOPES.includes(type) ? setPicking(type) : onChange({ scope: type, scopeId: undefined })),
  }));

  function pick({ id }) {
    setPicking(null);
    onChange({ scope: picking, scopeId: id });
  }

  const renderChip = (open) => (
    <FilterChip
      selected
      label={label}
      aria-label={`${t('scope')}: ${label}`}
      aria-haspopup="menu"
      icon={SCOPE_ICONS[scope]}
      trailingIcon="chevron-down"
      onPress={open}
    />
  );
  return (
    <>
      <Menu label={t('scope')} items={items} renderTrigger={renderChip} />
      {picking && (
        <PickerDialog
          title={t(`scopes.${picking}`)}
          source={scopeSource(picking)}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
