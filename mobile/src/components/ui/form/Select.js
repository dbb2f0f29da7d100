import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from './FieldFrame';
import { SelectControl } from './SelectControl';
import { useField } from './useField';

export function Select({ options, placeholder, style, ...props }) {
  const { t } = useTranslation();
  const choices = compact(options);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error} style={style}>
      <SelectControl
        {...props}
        labels={choices.map((option) => option.label)}
        chosen={choices.findIndex((option) => option.value === props.value)}
        onChoose={(index) => props.onChange(choices[index].value)}
        placeholder={placeholder ?? t('choose')}
      />
    </FieldFrame>
  );
}

export const SelectField = (props) => <Select {...useField(props)} />;
