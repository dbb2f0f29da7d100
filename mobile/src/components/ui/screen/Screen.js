import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../../api/connection';
import { useNotices } from '../../../notices';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from '../../../platform/keyboard';
import { setPageTitle } from '../../../platform/page';
import { makeStyles, space, TAB_BAR_HEIGHT } from '../../../theme';
import { Fab } from '../Button';
import { Header } from './Header';
import { column } from '../layout';
import { OfflineBanner } from './OfflineBanner';
import { AboveTabBar, ScreenLayout } from './screenLayout';
import { usePullToRefresh } from '../usePullToRefresh';

const ROOM_FOR_FAB = 84;

export function Screen({
  width = 'content',
  scroll = true,
  subject,
  query,
  toolbar,
  footer,
  fab,
  children,
  ...header
}) {
  const styles = useStyles();
  const online = useOnline();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const isAboveTabBar = useContext(AboveTabBar);
  const homeBar = isAboveTabBar ? 0 : insets.bottom;
  const bottomSpace = (fab ? ROOM_FOR_FAB : space.lg) + (footer ? 0 : homeBar);
  const layout = useMemo(() => ({ width, bottomSpace }), [width, bottomSpace]);
  const floor = (isAboveTabBar ? TAB_BAR_HEIGHT : 0) + (fab || footer ? ROOM_FOR_FAB - space.md : 0);

  useEffect(() => {
    if (focused) useNotices.setState({ floor });
  }, [focused, floor]);
  useEffect(() => {
    if (focused) setPageTitle(header.title);
  }, [focused, header.title]);

  // The web keeps other tabs in the page, where the Tab key would reach their controls.
  const hidden = Platform.OS === 'web' && !focused;
  return (
    <View role="main" style={[styles.screen, hidden && styles.hidden]}>
      <Header {...header} />
      {!online && focused && <OfflineBanner query={query} />}
      {toolbar ? <View style={[column(width), styles.toolbar]}>{toolbar}</View> : null}
      <KeyboardAvoidingView enabled={Boolean(footer) || !scroll} behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <ScreenLayout value={layout}>
            {scroll ? (
              <KeyboardAwareScrollView
                key={subject}
                enabled={!footer}
                bottomOffset={space.xl}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                refreshControl={query ? refreshControl : undefined}
                style={styles.scroller}
                contentContainerStyle={[column(width), styles.content, { paddingBottom: bottomSpace }]}
              >
                {children}
              </KeyboardAwareScrollView>
            ) : (
              children
            )}
          </ScreenLayout>
          {fab ? (
            <View style={[styles.floating, { bottom: footer ? 0 : homeBar }]}>
              <View style={[column(width), styles.fabColumn]}>
                <Fab {...fab} />
              </View>
            </View>
          ) : null}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: homeBar }]}>
            <View style={[column(width), styles.toolbar]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  scroller: { flex: 1, outlineOffset: -2 },
  toolbar: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { gap: space.gap, padding: space.lg },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  fabColumn: { alignItems: 'flex-end', padding: space.lg, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
}));
