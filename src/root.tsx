import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Providers } from '@/components/shell/providers';
import type { LaunchStore } from '@/store/launch-store';
import { FONT_FILES } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

interface RootProps {
  launch: LaunchStore;
}

export function Root({ launch }: RootProps) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const canDraw = fontsLoaded || fontError !== null;
  const launched = useStore(
    launch,
    ({ stores, fault }) => stores !== null || fault !== null,
  );

  useEffect(() => {
    void launch.open();
  }, [launch]);

  useEffect(() => {
    if (canDraw && launched) SplashScreen.hide();
  }, [canDraw, launched]);

  if (!canDraw) return null;
  return (
    <Providers launch={launch}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
