import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Inline, Logo, Stack, Text } from '../../components/ui';
import { LANGUAGES } from '../../i18n';
import { KeyboardAwareScrollView } from '../../platform/keyboard';
import { setPageTitle } from '../../platform/page';
import { useSettings } from '../../settings';
import { makeStyles, space } from '../../theme';

/** The frame of every screen that a visitor sees before signing in. `link` is an action shown under the card. */
export function AuthPage({ title, intro, link, children }) {
  const { t, i18n } = useTranslation('accounts');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const otherLanguages = Object.entries(LANGUAGES).filter(([language]) => language !== i18n.language);

  useEffect(() => {
    if (focused) setPageTitle(title);
  }, [focused, title]);

  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={80}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.centre}
      >
        <Stack gap={space.lg} style={styles.column}>
          <Stack gap={space.xs} style={styles.brand}>
            <Logo size={64} />
            <Text variant="brand">EWMS</Text>
            <Text tone="muted" style={styles.tagline}>
              {t('tagline')}
            </Text>
          </Stack>
          <Card style={styles.card}>
            <Stack gap={space.xs}>
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              {intro ? <Text tone="muted">{intro}</Text> : null}
            </Stack>
            {children}
          </Card>
          <Inline style={styles.links}>
            {link ? <Button variant="text" {...link} /> : null}
            {otherLanguages.map(([language, name]) => (
              <Button
                key={language}
                variant="text"
                icon="translate"
                label={name}
                onPress={() => useSettings.setState({ language })}
              />
            ))}
          </Inline>
        </Stack>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: 420 },
  brand: { alignItems: 'center' },
  tagline: { textAlign: 'center' },
  card: { gap: space.lg },
  links: { justifyContent: 'center' },
}));
