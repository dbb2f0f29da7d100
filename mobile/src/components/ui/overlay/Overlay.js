import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Covers the app. A portal rather than a native modal, since iOS cannot show two of those side by side. */
export function Overlay({ label, onClose, children }) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} aria-modal aria-label={label} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </Portal>
  );
}
