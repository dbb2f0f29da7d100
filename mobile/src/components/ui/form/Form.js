import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorMessage, isTransient } from '../../../api/errors';
import { i18n } from '../../../i18n';
import { confirm } from '../../../notices';
import { warnBeforeUnload } from '../../../platform/page';
import { space, useIsWide } from '../../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Inline, Stack } from '../layout';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { FormContext } from './useField';

function askToDiscard() {
  return confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('keepEditing'),
    danger: true,
  });
}

/** Why the last save failed, where no one field is to blame. */
export function FormFailure({ form }) {
  const { t } = useTranslation();
  if (!form.failure) return null;
  const retry = isTransient(form.failure) && { label: t('retry'), onPress: form.submit };
  return <Notice tone="error" message={errorMessage(form.failure)} action={retry} />;
}

export function Form({ form, warnsOnUnload = true, style, children }) {
  const warns = warnsOnUnload && form.isDirty;
  useEffect(() => (warns ? warnBeforeUnload() : undefined), [warns]);
  return (
    <FormProvider {...form}>
      <FormContext value={form}>
        <Stack gap={space.lg} style={style}>
          {children}
          <FormFailure form={form} />
        </Stack>
      </FormContext>
    </FormProvider>
  );
}

export function FormScreen({ form, submitLabel, back = true, children, ...screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (!form.hasUnsavedChanges() || (await askToDiscard())) navigation.dispatch(data.action);
  });

  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <Screen width="form" back={back} {...screen}>
      <Form form={form}>{children}</Form>
      {hasErrors && (
        <Text variant="meta" tone="error">
          {t('checkFields')}
        </Text>
      )}
      <Inline style={{ marginTop: space.sm }}>
        <Button
          label={submitLabel ?? t('save')}
          busy={form.busy}
          onPress={form.submit}
          style={isWide ? { minWidth: 160 } : { flex: 1 }}
        />
      </Inline>
    </Screen>
  );
}

export function FormDialog({ form, title, submitLabel, danger, onClose, children }) {
  const { t } = useTranslation();
  async function close() {
    if (!form.isDirty || (await askToDiscard())) onClose();
  }
  const actions = [
    { label: t('cancel'), variant: 'text', onPress: close },
    { label: submitLabel ?? t('save'), danger, busy: form.busy, onPress: form.submit },
  ];
  return (
    <Dialog title={title} onClose={close} actions={actions}>
      <Form form={form}>{children}</Form>
    </Dialog>
  );
}
