import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Menu, Text, Touchable } from '../../../components/ui';
import { radius, space, TOUCH_TARGET } from '../../../theme';
import { folderHref, folderName, viewHref } from '../places';

/** `folders` are top down. The `last` few are named, and those above them are in a menu. */
export function Breadcrumbs({ folders, last }) {
  const { t } = useTranslation('documents');
  const crumbs = [
    ...(folders[0]?.isRoot ? [] : [{ label: t('views.shared'), href: viewHref('shared') }]),
    ...folders.map((folder) => ({ label: folderName(folder), href: folderHref(folder) })),
  ];
  const above = crumbs.slice(0, -last);

  return (
    <Inline role="navigation" aria-label={t('path')} wrap={false} gap={space.xs}>
      <Menu label={t('foldersAbove')} icon="dots-horizontal" items={above} />
      {crumbs.slice(-last).map(({ label, href }, index) => (
        <Fragment key={href}>
          {(index > 0 || above.length > 0) && <Icon name="chevron-right" size={16} />}
          <Touchable href={href} style={styles.crumb}>
            <Text tone="primary" numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  crumb: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
