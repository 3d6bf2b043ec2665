import { useLiveMeal } from '@/hooks/use-live-meal';
import { useTextRoom } from '@/hooks/use-text-room';
import { formatNumber, formatStopwatch } from '@/lib/format';
import { progressOf } from '@/lib/live-meal';
import { isTooFast, livePace } from '@/lib/live-readings';
import { Figure, FigureGrid } from '../figures';
import { Rail } from '../rail';
import { Words } from '../words';

function MealTime() {
  const time = useLiveMeal((meal) => ({
    seconds: progressOf(meal).activeSeconds,
    minutes: meal.setup.minMealMinutes,
  }));
  if (!time) return null;
  const target = `Target ${time.minutes} min`;
  return (
    <Figure
      label="Meal time"
      value={formatStopwatch(time.seconds)}
      size="liveFigure"
      spokenExtra={target}
    >
      <Rail value={time.seconds} target={time.minutes * 60} tone="gentle" />
      <Words variant="detail" tone="quiet">
        {target}
      </Words>
    </Figure>
  );
}

function Pace() {
  const { narrow } = useTextRoom();
  const live = useLiveMeal((meal) => ({
    pace: livePace(meal),
    tooFast: isTooFast(meal),
    limit: meal.setup.maxChewsPerMin,
  }));
  if (!live) return null;
  const { pace, tooFast, limit } = live;
  const target = `Target ${limit} or fewer`;
  return (
    <Figure
      label="Chews a minute"
      value={formatNumber(pace)}
      size="liveFigure"
      spokenExtra={tooFast ? `Slow down. ${target}` : target}
    >
      <Rail
        value={pace ?? 0}
        target={limit}
        tone={tooFast ? 'firm' : 'gentle'}
      />
      {tooFast ? (
        <Words variant="detail" tone="quiet">
          <Words variant="detailStrong" tone="firm">
            Slow down
          </Words>
          {narrow ? ` to ${limit}` : ` · target ${limit}`}
        </Words>
      ) : (
        <Words variant="detail" tone="quiet">
          {target}
        </Words>
      )}
    </Figure>
  );
}

export function TimeAndPace() {
  return (
    <FigureGrid>
      <MealTime />
      <Pace />
    </FigureGrid>
  );
}
