import chunk from 'lodash/chunk';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/ui';
import { space, useIsWide } from '../../theme';

/** Rows of equal cells: `narrow` to a row on a phone, `wide` where there is room. A short last row keeps the cells' width. */
export function Grid({ narrow = 1, wide, children }) {
  const columns = useIsWide() ? wide : narrow;
  return (
    <Stack>
      {chunk(Children.toArray(children), columns).map((cells, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={styles.cell}>
              {cells[column]}
            </View>
          ))}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.gap },
  cell: { flex: 1 },
});
