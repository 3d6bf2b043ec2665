import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LiveMeal } from '@/lib/live-meal';
import { useStores } from './use-stores';

/** Renders again only when what `pick` returns changes. Null between meals. */
export function useLiveMeal<Picked>(
  pick: (meal: LiveMeal) => Picked,
): Picked | null {
  return useStore(
    useStores().live,
    useShallow(({ meal }) => meal && pick(meal)),
  );
}
