import identity from 'lodash/identity';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { changedFields, withExpected } from '../../../api/changes';
import { isOnline } from '../../../api/connection';
import { ApiError, errorMessage, fieldErrorMessage } from '../../../api/errors';
import { refreshData } from '../../../api/queryClient';
import { i18n } from '../../../i18n';
import { goBack } from '../../../navigation/goBack';
import { confirm, toast } from '../../../notices';
import { reportCrash } from '../../../platform/crashReports';
import { useDraft } from './useDraft';

function askToOverwrite(fields, labels) {
  const names = [fields].flat().flatMap((field) => labels.get(field) ?? []);
  return confirm({
    title: i18n.t('conflict.title'),
    message: names.length > 0 ? i18n.t('conflict.named', { fields: names.join(', ') }) : i18n.t('conflict.unnamed'),
    confirmLabel: i18n.t('conflict.overwrite'),
    cancelLabel: i18n.t('keepEditing'),
    danger: true,
  });
}

/** The server's complaints as `{ field, message }`. A complaint about `tags.3` belongs to the field `tags`. */
function complaintsOf(error, labels, errorFields) {
  if (errorFields[error.code]) return [{ field: errorFields[error.code], message: errorMessage(error) }];
  return (error.errors ?? []).map((complaint) => ({
    field: labels.has(complaint.field) ? complaint.field : complaint.field?.split('.')[0],
    message: fieldErrorMessage({ ...complaint, params: error.params }),
  }));
}

/** react-hook-form, with what every save needs. See docs/app.md. */
export function useForm({
  defaultValues,
  record,
  toBody = identity,
  save,
  beforeSave,
  errorFields = {},
  success,
  onSaved,
  needsServer = true,
}) {
  const form = useHookForm({ defaultValues });
  useDraft(form);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  // The fields now on screen, by name, which they keep up to date themselves.
  const [labels] = useState(() => new Map());
  // A reload while the form is open must not move what "unchanged" means.
  const loaded = useRef({ record, values: defaultValues });
  const saving = useRef(false);
  const settled = useRef(null);

  function settle(values) {
    settled.current = values;
    form.reset(values);
  }

  const giveUpChanges = () => settle(form.getValues());

  async function saveChanges(body) {
    const changes = changedFields(toBody(loaded.current.values), body);
    if (isEmpty(changes)) return loaded.current.record;
    try {
      return await save(withExpected(loaded.current.record, changes));
    } catch (error) {
      if (error.code !== 'edit_conflict' || !(await askToOverwrite(error.params.fields, labels))) throw error;
      return save(changes);
    }
  }

  function showFailure(error) {
    if (!(error instanceof ApiError)) reportCrash(error);
    const complaints = complaintsOf(error, labels, errorFields);
    const placed = complaints.filter(({ field }) => labels.has(field));
    placed.forEach(({ field, message }, index) => form.setError(field, { message }, { shouldFocus: index === 0 }));
    if (placed.length === 0 || placed.length < complaints.length) setFailure(error);
  }

  async function saveValues(values) {
    if (needsServer && !isOnline()) throw new ApiError({ code: 'offline' });
    if ((await beforeSave?.(values)) === false) return;
    const result = await (record ? saveChanges(toBody(values)) : save(toBody(values)));
    if (record) loaded.current = { record: result, values };
    settle(values);
    if (success) toast(typeof success === 'function' ? success(result) : success);
    await onSaved?.(result, values);
    refreshData();
  }

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    setBusy(true);
    setFailure(null);
    await form.handleSubmit(saveValues)().catch(showFailure);
    saving.current = false;
    setBusy(false);
  }

  const { isDirty } = form.formState;
  return {
    ...form,
    submit,
    busy,
    failure,
    labels,
    isDirty,
    giveUpChanges,
    // `isDirty` lags a render behind, and a save leaves the screen before that.
    hasUnsavedChanges: () => isDirty && !isEqual(form.getValues(), settled.current),
    /** Leaves without asking about changes, as after deleting the record. */
    abandon(fallback) {
      giveUpChanges();
      goBack(fallback);
    },
  };
}
