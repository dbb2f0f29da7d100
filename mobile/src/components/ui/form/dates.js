import { useTranslation } from 'react-i18next';
import { DateControl } from './DateControl';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

/** The value is a day, `YYYY-MM-DD`, or with `withTime` an ISO instant. `min` and `max` are days. */
export function DateInput({ style, ...props }) {
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error} style={style}>
      <DateControl {...props} />
    </FieldFrame>
  );
}

export const DateTimeInput = (props) => <DateInput withTime {...props} />;
export const DateField = (props) => <DateInput {...useField(props)} />;
export const DateTimeField = (props) => <DateTimeInput {...useField(props)} />;

/** A first and a last day, in that order, as the two fields that `names` gives. */
export function DateRangeFields({ names: [first, last] = ['from', 'to'], ...props }) {
  const { t } = useTranslation();
  const followsFirst = (day, values) => !day || !values[first] || day >= values[first] || t('errors.period_reversed');
  return (
    <>
      <DateField name={first} label={t('firstDay')} {...props} />
      <DateField name={last} label={t('lastDay')} validate={followsFirst} {...props} />
    </>
  );
}
