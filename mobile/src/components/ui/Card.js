import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import { Button } from './Button';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ padded = true, style, children, ...props }) {
  const styles = useStyles();
  const Container = props.onPress || props.href ? Touchable : View;
  return (
    <Container style={[styles.card, padded && styles.padded, style]} {...props}>
      {padded ? children : <View style={styles.rows}>{children}</View>}
    </Container>
  );
}

export function Section({ title, action, style, children }) {
  const styles = useStyles();
  return (
    <Stack gap={space.sm} style={style}>
      <Inline spread wrap={false} style={action ? styles.headingWithAction : styles.heading}>
        <Text role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </Text>
        {action ? <Button variant="text" {...action} /> : null}
      </Inline>
      {children}
    </Stack>
  );
}

export function LabelValue({ label, value, children = value }) {
  if (Children.toArray(children).every((child) => child === '')) return null;
  return (
    <Stack gap={2}>
      <Text variant="meta" tone="muted">
        {label}
      </Text>
      {typeof children === 'object' ? children : <Text selectable>{children}</Text>}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.gap },
  // Hides the last row's divider behind the card's own border.
  rows: { marginBottom: -1 },
  heading: { paddingTop: space.sm },
  headingWithAction: { minHeight: TOUCH_TARGET, marginBottom: -space.xs },
  title: { flexShrink: 1 },
}));
