import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { Button } from './Button';
import { Inline, Stack } from './layout';
import { Text } from './Text';

export function Section({ title, action, children }) {
  return (
    <Stack gap={space.sm}>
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

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  headingWithAction: { minHeight: TOUCH_TARGET, marginBottom: -space.xs },
  title: { flexShrink: 1 },
});
