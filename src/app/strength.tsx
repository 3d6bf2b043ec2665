import { StrengthGuide } from '@/components/measure/strength-guide';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { useActiveProfile } from '@/hooks/use-stores';
import { PROFILE_DEFAULTS } from '@/lib/profile';
import { THRESHOLDS } from '@/lib/strength';

export default function StrengthRoute() {
  const { warningLevel } = useActiveProfile() ?? PROFILE_DEFAULTS;
  const mealThreshold = useLiveMeal((meal) => meal.setup.threshold);
  return (
    <StrengthGuide threshold={mealThreshold ?? THRESHOLDS[warningLevel]} />
  );
}
