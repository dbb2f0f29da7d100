import compact from 'lodash/compact';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../../navigation/goBack';
import { makeStyles, space, useIsDesk, useIsWide } from '../../../theme';
import { Button, IconButton } from '../Button';
import { Menu } from '../overlay/Menu';
import { HeaderToolsSlot } from './screenLayout';
import { Text } from '../Text';

const NamedAction = (action) => <Button variant="text" {...action} />;

/** On a desk screen `actions` and `links` are named buttons. Elsewhere the first are icons, and the second join the menu. */
export function Header({ title, subtitle, back, actions = [], links = [], menu = [] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const tools = useContext(HeaderToolsSlot);
  const hasBack = Boolean(back);
  const isWide = useIsWide();
  const isDesk = useIsDesk();
  const Action = isDesk ? NamedAction : IconButton;
  const leave = () => goBack(back === true ? undefined : back);

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {hasBack && <IconButton label={t('back')} icon="arrow-left" onPress={leave} />}
      <View style={[styles.titles, !hasBack && styles.leading]}>
        <Text role="heading" aria-level={1} variant="header" tone="primary" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {compact(isDesk ? [...actions, ...links] : actions).map((action) => (
        <Action key={action.label} {...action} />
      ))}
      <Menu items={isDesk ? menu : [...links, ...menu]} />
      {(isWide || !hasBack) && tools}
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
