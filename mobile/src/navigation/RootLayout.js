import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StyleSheet } from 'react-native';
import { queryClient } from '../api/queryClient';
import { NoticeHost } from '../components/ui/overlay/NoticeHost';
import { GestureRoot } from '../platform/GestureRoot';
import { KeyboardProvider } from '../platform/keyboard';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useStartUp } from './useStartUp';

export function RootLayout() {
  if (!useStartUp()) return null;
  return (
    <GestureRoot style={styles.fill}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
            <NoticeHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
