import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useNotices } from '../../../notices';
import { radius, widths } from '../../../theme';
import { Dialog } from './Dialog';
import { Text } from '../Text';

const hideToast = () => useNotices.setState({ toast: null });

/** Draws what `toast` and `confirm` raise. */
export function NoticeHost() {
  const { t } = useTranslation();
  const { toast, question, floor } = useNotices();
  return (
    <>
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          onDismiss={hideToast}
          duration={toast.action ? 10_000 : 4_000}
          action={toast.action || undefined}
          wrapperStyle={[styles.place, { bottom: floor }]}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
      {question && (
        <Dialog
          title={question.title}
          onClose={() => question.answer(false)}
          actions={[
            { label: question.cancelLabel ?? t('cancel'), variant: 'text', onPress: () => question.answer(false) },
            {
              label: question.confirmLabel ?? t('confirm'),
              danger: question.danger,
              onPress: () => question.answer(true),
            },
          ]}
        >
          {question.message ? <Text>{question.message}</Text> : null}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  snackbar: { width: '92%', maxWidth: widths.dialog, borderRadius: radius.md },
});
