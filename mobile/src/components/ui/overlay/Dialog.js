import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '../../../platform/keyboard';
import { Overlay } from './Overlay';
import { makeStyles, radius, space, widths } from '../../../theme';
import { Backdrop } from './Backdrop';
import { Button, IconButton } from '../Button';
import { Inline } from '../layout';
import { ScreenLayout } from '../screen/screenLayout';
import { Text } from '../Text';

const IN_DIALOG = { width: 'dialog', bottomSpace: 0 };

/** A sheet from the bottom on a phone, and a centred box where there is room. With `scroll={false}` it is tall, for a list. */
export function Dialog({ title, onClose, actions, scroll = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = useWindowDimensions().width < widths.form;
  const buttons = compact(actions);

  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, !isSheet && styles.centred, { marginTop: insets.top + space.xl }]}
      >
        <View
          style={[styles.box, isSheet ? { paddingBottom: insets.bottom } : styles.floating, !scroll && styles.tall]}
        >
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="header" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('close')} icon="close" onPress={onClose} />
          </View>
          <ScreenLayout value={IN_DIALOG}>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              <View style={styles.filling}>{children}</View>
            )}
          </ScreenLayout>
          {buttons.length > 0 && (
            <Inline style={styles.actions}>
              {buttons.map((button, index) => (
                <Button key={index} {...button} />
              ))}
            </Inline>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', alignItems: 'center', marginBottom: space.xl },
  box: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  floating: { width: widths.dialog, borderRadius: radius.xl, borderWidth: 1, borderColor: colors.border },
  tall: { height: 600 },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  body: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  filling: { flex: 1 },
  actions: { justifyContent: 'flex-end', padding: space.lg, paddingTop: space.sm },
}));
