import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../theme';
import { Inline } from './layout';

/** A record's buttons. On a phone they fill each line, or those that wrap would leave a ragged edge. */
export function ButtonRow({ children }) {
  const style = useIsWide() ? undefined : styles.filling;
  return (
    <Inline>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={style}>
          {button}
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1, maxWidth: '100%' } });
