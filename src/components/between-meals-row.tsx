import type { ComponentProps } from 'react';
import { useIsMealRunning } from '@/hooks/use-stores';
import { LinkRow } from './disc-row';

/** A row that is unavailable while a meal runs, and says so. */
export function BetweenMealsRow(row: ComponentProps<typeof LinkRow>) {
  return useIsMealRunning() ? (
    <LinkRow {...row} detail="Not during a meal" disabled />
  ) : (
    <LinkRow {...row} />
  );
}
