import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { IdlePage } from '@/components/measure/idle-page';
import { LiveMealPage } from '@/components/measure/live-meal-page';
import { useJustEnded, useStores } from '@/hooks/use-stores';

export default function MeasureRoute() {
  const { live, log } = useStores();
  const measuring = useStore(live, ({ meal }) => meal !== null);
  const justEnded = useJustEnded();
  const focused = useIsFocused();

  // Summary opens once the meal is stored, and never over the next meal.
  useEffect(() => {
    if (!justEnded || !focused) return;
    const completed = justEnded.status === 'completed';
    if (completed || measuring) log.acknowledgeEnded();
    if (completed && !measuring)
      router.navigate(`/meal/${justEnded.id}/summary`);
  }, [justEnded, focused, measuring, log]);

  return measuring ? <LiveMealPage /> : <IdlePage />;
}
