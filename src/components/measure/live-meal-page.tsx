import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { useStores } from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import { SPACE } from '@/theme/space';
import { Page } from '../page';
import { ButtonRow, PillButton } from '../pill-button';
import { CountAndGauge } from './count-and-gauge';
import { LiveLine } from './live-line';
import { MeasureHeader } from './measure-header';
import { MessageSlot } from './message-slot';
import { TimeAndPace } from './time-and-pace';

function MealButtons() {
  const { live } = useStores();
  const paused = useLiveMeal((meal) => meal.pausedByWearer);
  const toggle = paused
    ? { label: 'Resume', icon: Play, onPress: live.resume }
    : { label: 'Pause', icon: Pause, onPress: live.pause };
  return (
    <ButtonRow>
      <PillButton {...toggle} variant="outline" share={0.5} />
      <PillButton label="End meal" onPress={live.end} share={0.5} />
    </ButtonRow>
  );
}

/** Each part follows its own slice of the meal, so a tick redraws only what changed. */
export function LiveMealPage() {
  // Where not all of it fits, warnings stay in view and the line goes last.
  const { short, cramped } = useTextRoom();
  return (
    <Page
      inTabs
      header={<MeasureHeader />}
      footer={<MealButtons />}
      gap={SPACE.gap}
    >
      {cramped && <MessageSlot />}
      <CountAndGauge />
      {!cramped && <MessageSlot />}
      {short && <TimeAndPace />}
      <LiveLine />
      {!short && <TimeAndPace />}
    </Page>
  );
}
