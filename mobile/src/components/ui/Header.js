import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../navigation/goBack';
import { makeStyles, space, useIsWide } from '../../theme';
import { present } from './actions';
import { IconButton } from './Button';
import { Menu } from './Menu';
import { HeaderToolsSlot } from './screenLayout';
import { Text } from './Text';

export function Header({ title, subtitle, back, onBack, actions, menu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const tools = useContext(HeaderToolsSlot);
  const hasBack = Boolean(back || onBack);
  const showsTools = useIsWide() || !hasBack;
  const leave = onBack || (() => goBack(back === true ? undefined : back));

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {hasBack && <IconButton label={t('back')} icon="arrow-left" onPress={leave} />}
      <View style={[styles.titles, !hasBack && styles.leading]}>
        <Text role="heading" aria-level={1} variant="header" tone="primary" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {present(actions).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      <Menu items={menu} />
      {showsTools && tools}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: space.xs },
  leading: { paddingLeft: space.md },
}));
