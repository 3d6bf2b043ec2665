import { goToMeasure } from '@/hooks/navigation';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { useStores } from '@/hooks/use-stores';
import { offersIdleEnd } from '@/lib/live-meal';
import { Question } from '../question';

export function IdleOffer() {
  const { live } = useStores();
  if (!useLiveMeal(offersIdleEnd)) return null;
  return (
    <Question
      title="Finished eating?"
      detail="There has been no chew for 10 minutes. The meal will end at your last chew, so the wait is not counted."
      yes="End at last chew"
      no="Keep measuring"
      onYes={() => {
        goToMeasure();
        live.acceptIdleEnd();
      }}
      onNo={live.declineIdleEnd}
    />
  );
}
