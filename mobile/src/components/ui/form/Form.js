import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorMessage, isTransient } from '../../../api/errors';
import { space, useIsWide } from '../../../theme';
import { Button } from '../Button';
import { Dialog } from '../overlay/Dialog';
import { Inline, Stack } from '../layout';
import { Notice } from '../Notice';
import { Screen } from '../screen/Screen';
import { Text } from '../Text';
import { mayLeave, useBrowserGuard, useLeaveGuard } from './leaving';
import { FormContext } from './useField';

/** Why the last save failed, where no one field is to blame. */
function FormFailure({ form }) {
  const { t } = useTranslation();
  if (!form.failure) return null;
  const retry = isTransient(form.failure) && { label: t('retry'), onPress: form.submit };
  return <Notice tone="error" message={errorMessage(form.failure)} action={retry} />;
}

export function Form({ form, guarded = true, style, children }) {
  useBrowserGuard(form, guarded);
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
  const isWide = useIsWide();

  useLeaveGuard(form);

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
    if (await mayLeave(form)) onClose();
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
