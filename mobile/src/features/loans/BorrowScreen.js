import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shiftDay } from '../../../../domain/calendar.js';
import { LIMITS } from '../../../../domain/limits.js';
import { requestLoan } from '../../api/loans';
import { DateField, FormScreen, NumberField, PickerField, TextField, useForm } from '../../components/ui';
import { i18n } from '../../i18n';
import { useFormat } from '../../i18n/format';
import { documentsSource } from '../documents/attachments/documentsSource';
import { officeDayOf } from './wording';

const USUAL_DAYS = 7;
const LENDABLE = { lendable: true };
const lendablesSource = {
  ...documentsSource,
  detailOf: (hit) => `${i18n.t(`documents:loan.${hit.loanStatus}`)} · ${documentsSource.detailOf(hit)}`,
};
const ERROR_FIELDS = {
  not_lendable: 'documentId',
  already_requested: 'documentId',
  document_unavailable: 'documentId',
};

export function BorrowScreen() {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { documentId = null } = useLocalSearchParams();
  const form = useForm({
    defaultValues: { documentId, startDate: officeDayOf(new Date()), days: USUAL_DAYS, note: '' },
    save: requestLoan,
    errorFields: ERROR_FIELDS,
    success: t('requestSent'),
    onSaved: (loan) => router.replace(`/loans/${loan.id}`),
  });
  const [startDate, days] = useWatch({ control: form.control, name: ['startDate', 'days'] });
  const hasTerm = /^\d{4}-/.test(startDate) && days >= 1 && days <= LIMITS.loanDays;
  const daysHint = hasTerm ? t('dueHint', { date: format.date(shiftDay(startDate, days)) }) : undefined;
  return (
    <FormScreen form={form} title={t('borrow')} submitLabel={t('sendRequest')} back="/loans">
      <PickerField name="documentId" label={t('document')} source={lendablesSource} params={LENDABLE} required />
      <DateField name="startDate" label={t('startDate')} required />
      <NumberField name="days" label={t('days')} hint={daysHint} min={1} max={LIMITS.loanDays} required />
      <TextField name="note" label={t('noteToLibrarian')} maxLength={LIMITS.loanNote} />
    </FormScreen>
  );
}
