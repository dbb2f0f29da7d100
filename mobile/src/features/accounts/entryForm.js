import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { ApiError } from '../../api/errors';
import { parseServerAddress } from '../../auth/addresses';
import { Button, Form, TextField, useForm } from '../../components/ui';
import { ASKS_FOR_SERVER, serverUrl } from '../../platform/server';
import { useSettings } from '../../settings';

/** The server that this screen starts with: on a phone, the one that a link names, or else the last one used. */
export function useOfferedServer() {
  const { server } = useLocalSearchParams();
  return (ASKS_FOR_SERVER && typeof server === 'string' && parseServerAddress(server)) || serverUrl();
}

/** A form that ends in a session. A link's server is only shown in its field, and adopted when the user submits it. */
export function useEntryForm({ defaultValues, enter, ...options }) {
  return useForm({
    defaultValues: { server: useOfferedServer(), ...defaultValues },
    needsServer: false,
    async save({ server, ...values }) {
      if (ASKS_FOR_SERVER) useSettings.setState({ serverUrl: parseServerAddress(server) });
      await enter(values).catch((error) => {
        const noServerThere = ['offline', 'unexpected'].includes(error.code) || error.status === 404;
        throw noServerThere ? new ApiError({ code: 'server_unreachable' }) : error;
      });
    },
    ...options,
  });
}

export function EntryForm({ form, submitLabel, children }) {
  const { t } = useTranslation('accounts');
  return (
    <>
      <Form form={form} guarded={false}>
        {ASKS_FOR_SERVER && (
          <TextField
            name="server"
            kind="url"
            label={t('server')}
            hint={t('serverHint')}
            required
            validate={(address) => Boolean(parseServerAddress(address)) || t('serverInvalid')}
          />
        )}
        {children}
      </Form>
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      name="password"
      kind="newPassword"
      label={t('password')}
      hint={t('passwordHint', { limit: LIMITS.passwordMin })}
      required
      minLength={LIMITS.passwordMin}
      maxLength={LIMITS.passwordMax}
      {...props}
    />
  );
}

export function OwnNameField() {
  const { t } = useTranslation('accounts');
  return <TextField name="displayName" label={t('yourName')} autoComplete="name" required maxLength={LIMITS.name} />;
}

export function EmailField(props) {
  const { t } = useTranslation('accounts');
  return <TextField name="email" kind="email" label={t('email')} required maxLength={LIMITS.email} {...props} />;
}
