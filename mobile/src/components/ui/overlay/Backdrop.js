import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

/** Closes an overlay on a tap outside it. It takes no focus: keyboards and screen readers have Escape and Close. */
export function Backdrop({ clear = false, onPress }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or the browser would go on to click whatever lies under the finger.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, !clear && { backgroundColor: colors.backdrop }]}
    />
  );
}
