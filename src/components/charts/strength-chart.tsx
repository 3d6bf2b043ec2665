import { StyleSheet, View } from 'react-native';
import type { ClosedPause } from '@/lib/meal-time';
import { MAX_STRENGTH } from '@/lib/strength';
import type { LinePoint } from '@/lib/strength-line';
import { layout } from '../layout';
import { Words } from '../words';
import { LineMarks } from './line-marks';
import { Plot } from './plot';
import type { PlotStop } from './plot-reader';

const PAUSED_LABEL_WIDTH = 44;

function PauseLabel({ left, right }: { left: number; right: number }) {
  if (right - left < PAUSED_LABEL_WIDTH) return null;
  return (
    <View
      style={[layout.centered, styles.pause, { left, width: right - left }]}
    >
      <Words variant="small" tone="quiet" maxFontSizeMultiplier={1}>
        Paused
      </Words>
    </View>
  );
}

interface StrengthChartProps {
  line: LinePoint[][];
  pauses: ClosedPause[];
  /** The times at the left and right edges. */
  from: number;
  to: number;
  threshold: number;
  height: number;
  xLabels: PlotStop[];
  stops: PlotStop[];
  summary: string;
}

export function StrengthChart({
  line,
  pauses,
  from,
  to,
  threshold,
  ...plot
}: StrengthChartProps) {
  return (
    <Plot
      {...plot}
      ticks={[0, MAX_STRENGTH]}
      target={{ value: threshold, tone: 'tooStrong' }}
    >
      {({ width, height }) => {
        const xOf = (t: number) =>
          (Math.max(0, t - from) / (to - from)) * width;
        return (
          <>
            {pauses.map((pause) => (
              <PauseLabel
                key={pause.from}
                left={xOf(pause.from)}
                right={xOf(pause.to)}
              />
            ))}
            {line.length > 0 && (
              <LineMarks line={line} xOf={xOf} width={width} height={height} />
            )}
          </>
        );
      }}
    </Plot>
  );
}

const styles = StyleSheet.create({
  pause: { position: 'absolute', top: '50%', bottom: 0 },
});
