import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

/**
 * Hovering or touching a point chooses it, and pressing a chosen point opens the records of the series under the press.
 * So a click opens at once, while a finger, which is wider than a bar, first sees where it landed.
 */
export function Columns({ points, series, chosen, onChoose }) {
  const linked = series.filter((one) => one.linkAt);
  const parts = linked.length > 0 ? linked : series.slice(0, 1);

  function press(one, index) {
    if (index === chosen && one.linkAt && one.values[index] > 0) router.push(one.linkAt(index));
    else onChoose(index);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {points.flatMap((point, index) =>
        parts.map((one) => (
          <Pressable
            key={`${index} ${one.label}`}
            testID={`${one.label}, ${point.title}`}
            tabIndex={-1}
            style={styles.part}
            onHoverIn={() => onChoose(index)}
            onPress={() => press(one, index)}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, part: { flex: 1 } });
