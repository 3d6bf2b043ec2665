import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { LaunchStore } from '@/store/launch-store';
import { DARK_THEME, LIGHT_THEME } from '@/theme/paper-theme';
import { layout } from '../layout';
import { LaunchFailure } from './launch-failure';
import { StoresProvider } from './stores-provider';

interface ProvidersProps {
  launch: LaunchStore;
  children: ReactNode;
}

export function Providers({ launch, children }: ProvidersProps) {
  const { stores, fault } = useStore(launch);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Paper follows the phone's setting only when it is given no theme.
  const animation = { scale: useReducedMotion() ? 0 : 1 };

  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <PaperProvider theme={{ ...theme, animation }}>
          <StatusBar style="auto" />
          {fault && (
            <LaunchFailure fault={fault} onRetry={() => void launch.open()} />
          )}
          {stores && (
            <StoresProvider stores={stores} services={launch.services}>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </StoresProvider>
          )}
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
