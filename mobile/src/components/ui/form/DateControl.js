import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { useTheme } from '../../../theme';
import { Dialog } from '../overlay/Dialog';
import { OpenerBox } from './OpenerBox';

export function DateControl({ value, onChange, withTime, min, max, required, ...field }) {
  const { t, i18n } = useTranslation();
  const { name: themeName } = useTheme();
  const format = useFormat();
  const [draft, setDraft] = useState(null);
  const range = { minimumDate: min ? parseISO(min) : undefined, maximumDate: max ? parseISO(max) : undefined };

  function choose(date) {
    setDraft(null);
    onChange(withTime ? startOfMinute(date).toISOString() : lightFormat(date, 'yyyy-MM-dd'));
  }

  // Android has a dialog for the day and another for the time; iOS has one picker, shown in a sheet of ours.
  function open() {
    const start = value ? parseISO(value) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    const askTime = (day) =>
      DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_, date) => choose(date) });
    return DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      ...range,
      onValueChange: (_, day) => (withTime ? askTime : choose)(day),
    });
  }

  return (
    <>
      <OpenerBox
        {...field}
        icon="calendar-outline"
        text={value && (withTime ? format.dateTime(value) : format.date(value))}
        onPress={open}
        onClear={required ? undefined : () => onChange(null)}
      />
      {draft && (
        <Dialog
          title={field.label}
          onClose={() => setDraft(null)}
          actions={[{ label: t('done'), onPress: () => choose(draft) }]}
        >
          <DateTimePicker
            mode={withTime ? 'datetime' : 'date'}
            display="inline"
            locale={i18n.language}
            themeVariant={themeName}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            {...range}
          />
        </Dialog>
      )}
    </>
  );
}
