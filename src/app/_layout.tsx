import {
  DarkTheme,
  DefaultTheme,
  router,
  Stack,
  ThemeProvider,
} from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Coverable } from '@/components/shell/coverable';
import { IdleOffer } from '@/components/shell/idle-offer';
import { ScreenChangeShield } from '@/components/shell/screen-change-shield';
import { WarningOverlay } from '@/components/shell/warning-overlay';
import { useStores } from '@/hooks/use-stores';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

/** A link straight to a screen still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

const AFTER_ONBOARDING = [
  '(tabs)',
  'pairing',
  'sensor-check',
  'strength',
  'meal/[id]/index',
  'meal/[id]/summary',
  'meal/[id]/notes',
  'profile/new',
  'profile/[id]',
  'targets/meal-time',
  'targets/pace',
  'targets/warning-level',
  'about',
];

function usePairingAfterOnboarding(onboardingDone: boolean) {
  const wasDone = useRef(onboardingDone);
  useEffect(() => {
    if (onboardingDone && !wasDone.current) router.push('/pairing');
    wasDone.current = onboardingDone;
  }, [onboardingDone]);
}

export default function RootLayout() {
  const onboardingDone = useStore(
    useStores().household,
    (state) => state.onboardingDone,
  );
  const animation = useReducedMotion() ? 'none' : 'default';
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  usePairingAfterOnboarding(onboardingDone);

  return (
    <ThemeProvider
      value={{
        ...base,
        colors: { ...base.colors, background: colors.background },
      }}
    >
      <Coverable>
        <Stack screenOptions={{ headerShown: false, animation }}>
          <Stack.Protected guard={onboardingDone}>
            {AFTER_ONBOARDING.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!onboardingDone}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        <IdleOffer />
      </Coverable>
      <ScreenChangeShield />
      <WarningOverlay />
    </ThemeProvider>
  );
}
