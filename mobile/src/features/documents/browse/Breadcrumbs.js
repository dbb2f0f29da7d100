import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { radius, space, TOUCH_TARGET } from '../../../theme';
import { folderHref, folderName, viewHref } from '../places';

/** `folders` are top down. Where the top is not the root, the trail begins at "Shared with me". */
export function Breadcrumbs({ folders }) {
  const { t } = useTranslation('documents');
  const scroller = useRef(null);
  const crumbs = [
    ...(folders[0]?.isRoot ? [] : [{ label: t('views.shared'), href: viewHref('shared') }]),
    ...folders.map((folder) => ({ label: folderName(folder), href: folderHref(folder) })),
  ];

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="navigation"
      aria-label={t('path')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.scroller}
      contentContainerStyle={styles.trail}
    >
      {crumbs.map(({ label, href }, index) => (
        <Fragment key={href}>
          <Touchable href={href} style={styles.crumb}>
            <Text tone="primary">{label}</Text>
          </Touchable>
          {index < crumbs.length - 1 && <Icon name="chevron-right" size={16} />}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  trail: { alignItems: 'center', gap: space.xs, minHeight: TOUCH_TARGET },
  crumb: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.md },
});
