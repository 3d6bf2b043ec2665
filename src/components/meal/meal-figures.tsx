import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { formatLength, formatNumber, formatStopwatch } from '@/lib/format';
import { chewsPerMinute, targetGaps, type Meal } from '@/lib/meal';
import { shownReading } from '@/lib/strength';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { Figure, FigureGrid } from '../figures';
import { layout } from '../layout';
import { Rail } from '../rail';
import { Rule } from '../rule';
import { Words } from '../words';

interface Verdict {
  text: string;
  tone: Tone;
  icon?: LucideIcon;
}

function verdict(
  gap: number | null,
  missed: string,
  icon: LucideIcon,
): Verdict {
  if (gap === null) return { text: 'Not measured', tone: 'quiet' };
  if (gap === 0) return { text: 'Reached', tone: 'gentle', icon: CircleCheck };
  return { text: missed, tone: 'firm', icon };
}

interface TargetResultProps extends Verdict {
  label: string;
  value: number;
  target: number;
}

function TargetResult({
  label,
  value,
  target,
  text,
  tone,
  icon: Icon,
}: TargetResultProps) {
  const palette = usePalette();
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
      <View style={layout.ends}>
        <Words variant="bodyStrong" style={layout.shrink}>
          {label}
        </Words>
        <View style={layout.tightRow}>
          {Icon && <Icon size={16} color={palette[tone].text} />}
          <Words variant="detailStrong" tone={tone}>
            {text}
          </Words>
        </View>
      </View>
      <Rail value={value} target={target} tone={tone} />
    </View>
  );
}

/** The figures that Summary and Meal Detail share. */
export function MealFigures({ meal }: { meal: Meal }) {
  const pace = chewsPerMinute(meal.totalChews, meal.activeSeconds);
  const { secondsShort, paceOver } = targetGaps(meal);
  const chewed = meal.totalChews > 0;
  return (
    <>
      <FigureGrid>
        <Figure
          label="Duration"
          value={formatStopwatch(meal.activeSeconds)}
          size="largeFigure"
        />
        <Figure
          label="Chews"
          value={formatNumber(meal.totalChews)}
          size="largeFigure"
        />
      </FigureGrid>
      <Rule />
      <FigureGrid>
        <Figure label="Chews a minute" value={formatNumber(pace)} />
        <Figure label="Warnings" value={formatNumber(meal.warningCount)} />
        <Figure
          label="Average strength"
          value={formatNumber(chewed ? meal.avgStrength : null)}
        />
        <Figure
          label="Peak strength"
          value={formatNumber(chewed ? shownReading(meal.peakStrength) : null)}
        />
      </FigureGrid>
      <Rule />
      <TargetResult
        label={`At least ${meal.minMealMinutes} minutes`}
        value={meal.activeSeconds}
        target={meal.minMealMinutes * 60}
        {...verdict(
          secondsShort,
          `${formatLength(secondsShort)} short`,
          CircleArrowUp,
        )}
      />
      <TargetResult
        label={`At most ${meal.maxChewsPerMin} a minute`}
        value={pace ?? 0}
        target={meal.maxChewsPerMin}
        {...verdict(
          paceOver,
          `${formatNumber(paceOver)} over`,
          CircleArrowDown,
        )}
      />
    </>
  );
}
