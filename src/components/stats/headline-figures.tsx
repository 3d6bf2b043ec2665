import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { formatNumber } from '@/lib/format';
import { figureChange, type FigureName, type PeriodStats } from '@/lib/stats';
import { usePalette } from '@/theme/paper-theme';
import { Figure, FigureGrid } from '../figures';
import { layout } from '../layout';
import { Rule } from '../rule';
import { Words } from '../words';
import { FIGURE_WORDS } from './figure-words';

function Headline({ name, stats }: { name: FigureName; stats: PeriodStats }) {
  const { quiet } = usePalette();
  const { label, format, up, down } = FIGURE_WORDS[name];
  const value = format(stats.figures[name]);
  const change = figureChange(
    name,
    stats.figures[name],
    stats.earlierFigures[name],
  );
  if (change === null) return <Figure label={label} value={value} />;

  const Arrow = change > 0 ? ArrowUp : ArrowDown;
  const words =
    change === 0
      ? 'About the same'
      : formatNumber(Math.abs(change)) + (change > 0 ? up : down);
  return (
    <Figure label={label} value={value} spokenExtra={words}>
      <View style={layout.tightRow}>
        {change !== 0 && <Arrow size={14} color={quiet.text} />}
        <Words variant="detail" tone="quiet" style={layout.shrink}>
          {words}
        </Words>
      </View>
    </Figure>
  );
}

export function HeadlineFigures({ stats }: { stats: PeriodStats }) {
  return (
    <>
      <FigureGrid>
        <Headline name="chews" stats={stats} />
        <Headline name="mealSeconds" stats={stats} />
      </FigureGrid>
      <Rule />
      <FigureGrid>
        <Headline name="strength" stats={stats} />
        <Headline name="warnings" stats={stats} />
      </FigureGrid>
    </>
  );
}
