import { StyleSheet, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import type { ClosedPause } from '@/lib/meal-time';
import { MAX_STRENGTH } from '@/lib/strength';
import type { LinePoint } from '@/lib/strength-line';
import { usePalette } from '@/theme/paper-theme';
import { layout } from '../layout';
import { Words } from '../words';
import { MARKS_ONLY } from './marks-only';
import { Plot, type PlotSize } from './plot';
import type { PlotStop } from './plot-reader';

const DOT_RADIUS = 4;
/** Drawn past both ends, so that a dot on an edge is whole. */
const BLEED = DOT_RADIUS + 2;
const PAUSED_LABEL_WIDTH = 48;

interface Series {
  line: LinePoint[][];
  pauses: ClosedPause[];
  /** The times at the left and right edges. */
  from: number;
  to: number;
}

function Marks({ line, pauses, from, to, width, height }: Series & PlotSize) {
  const { gentle, tooStrong } = usePalette();
  const xOf = (t: number) => (Math.max(0, t - from) / (to - from)) * width;
  const place = (point: LinePoint) => ({
    x: xOf(point.t),
    value: point.strength,
  });
  const ground = (point: LinePoint) => ({ x: xOf(point.t), value: 0 });

  // The library fills from edge to edge, so the area is one unstroked line that
  // drops to the ground around each stretch.
  const area: DataSet = {
    data: line.flatMap((stretch) => [
      ...stretch.slice(0, 1).map(ground),
      ...stretch.map(place),
      ...stretch.slice(-1).map(ground),
    ]),
    areaChart: true,
    color: 'transparent',
    hideDataPoints: true,
    startFillColor: gentle.fill,
    endFillColor: gentle.fill,
    startOpacity: 0.14,
    endOpacity: 0.14,
  };
  const strokes = line.map<DataSet>((stretch) => ({
    color: gentle.fill,
    data: stretch.map((point) => ({
      ...place(point),
      hideDataPoint: !point.warned && stretch.length > 1,
      dataPointColor: point.warned ? tooStrong.fill : gentle.fill,
      dataPointRadius: DOT_RADIUS,
    })),
  }));

  return (
    <>
      {pauses.map((pause) => {
        const gap = {
          left: xOf(pause.from),
          width: xOf(pause.to) - xOf(pause.from),
        };
        return (
          gap.width >= PAUSED_LABEL_WIDTH && (
            <View key={pause.from} style={[layout.centered, styles.pause, gap]}>
              <Words variant="small" tone="quiet" maxFontSizeMultiplier={1}>
                Paused
              </Words>
            </View>
          )
        );
      })}
      {line.length > 0 && (
        <View style={styles.marks}>
          <LineChart
            {...MARKS_ONLY}
            dataSet={[area, ...strokes]}
            width={width + 2 * BLEED}
            height={height}
            maxValue={MAX_STRENGTH}
            xOffset={0}
            xScale={1}
            initialSpacing={BLEED}
            // It sizes its canvas by spacing, even when each point has an x.
            spacing={(width + BLEED) / area.data.length}
          />
        </View>
      )}
    </>
  );
}

interface StrengthChartProps extends Series {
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
      {({ width, height }) => (
        <Marks {...{ line, pauses, from, to, width, height }} />
      )}
    </Plot>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: -10, left: -BLEED, right: -BLEED },
  pause: { position: 'absolute', top: '50%', bottom: 0 },
});
