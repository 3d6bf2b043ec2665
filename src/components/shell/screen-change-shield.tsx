import { useSegments } from 'expo-router';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { TapShield } from '../tap-shield';

/** A fresh shield whenever another screen, or another state of Measure, is under the finger. */
export function ScreenChangeShield() {
  const segments = useSegments();
  const paused = useLiveMeal((meal) => meal.pausedByWearer);
  // The tab bar stays where it is, so all tabs count as one screen.
  const screen = segments[0] === '(tabs)' ? 'tabs' : segments.join('/');
  return <TapShield key={`${screen} ${paused}`} />;
}
