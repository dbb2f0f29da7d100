import { StyleSheet } from 'react-native';
import { Card, Inline, Stack, Text } from '../../components/ui';
import { space } from '../../theme';

/** A titled card. With `empty`, that sentence stands in for its content. */
export function Panel({ title, note, control, empty, children }) {
  return (
    <Card style={styles.panel}>
      <Inline wrap={false}>
        <Stack gap={2} style={styles.titles}>
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {note ? (
            <Text variant="meta" tone="muted">
              {note}
            </Text>
          ) : null}
        </Stack>
        {!empty && control}
      </Inline>
      {empty ? (
        <Text tone="muted" style={styles.empty}>
          {empty}
        </Text>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  titles: { flex: 1 },
  empty: { marginVertical: 'auto', paddingVertical: space.lg, textAlign: 'center' },
});
