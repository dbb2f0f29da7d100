import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Dialog, Input, Notice, Text } from '../../components/ui';
import { useFormat } from '../../i18n/format';
import { serverUrl } from '../../platform/server';

const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;
const THIS_COMPUTER_ONLY = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/;

/** Shows a single-use link, the only time that it can be seen. */
export function LinkDialog({ title, path, token, expiresAt, recipient, onClose }) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const [copied, setCopied] = useState(false);
  const link = `${serverUrl()}${path}?token=${encodeURIComponent(token)}`;

  // A browser reports a share sheet that was closed as a failure.
  const share = () => Share.share({ message: link }).catch(() => {});
  const actions = [
    CAN_SHARE && { label: t('share'), icon: 'share-variant-outline', variant: 'outline', onPress: share },
    {
      label: t(copied ? 'copied' : 'copy'),
      icon: copied ? 'check' : 'content-copy',
      onPress: () => setStringAsync(link).then(setCopied),
    },
  ];
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text>{t('linkHelp', { recipient, time: format.dateTime(expiresAt) })}</Text>
      <Input label={t('link')} value={link} multiline disabled selectTextOnFocus />
      {THIS_COMPUTER_ONLY.test(serverUrl()) && <Notice tone="warning" message={t('linkIsLocal')} />}
    </Dialog>
  );
}
