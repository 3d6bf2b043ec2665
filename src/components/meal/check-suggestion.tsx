import { useActiveProfile } from '@/hooks/use-stores';
import { suggestsSensorCheck } from '@/lib/strength';
import type { MealReport } from '@/store/meal-log';
import { CheckLink } from '../check/check-link';

export function CheckSuggestion({ report }: { report: MealReport }) {
  // The check sets the active profile's level, so it must be the one who ate.
  const isOwnMeal = useActiveProfile()?.id === report.meal.profileId;
  if (!isOwnMeal || !suggestsSensorCheck(report.zoneCounts)) return null;
  return (
    <CheckLink detail="Many chews were too strong. Ten easy ones show whether your warning level suits you." />
  );
}
