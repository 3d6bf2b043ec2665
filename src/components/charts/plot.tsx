import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { SPACE } from '@/theme/space';
import { layout } from '../layout';
import { Words } from '../words';
import { PlotReader, type PlotStop } from './plot-reader';

const AXIS_WIDTH = 32;
const LABEL = { width: 80, height: 22 };

export interface PlotSize {
  width: number;
  height: number;
}

interface PlotProps {
  /** Grid lines from 0 upward. The last one is the top of the plot. */
  ticks: number[];
  target?: { value: number; tone: Tone };
  xLabels: PlotStop[];
  stops: PlotStop[];
  summary: string;
  height: number;
  children: (size: PlotSize) => ReactNode;
}

function AxisLabel({ text, tone = 'quiet' }: { text: string; tone?: Tone }) {
  // A chart has no room to grow. Its summary and tapped values do.
  return (
    <Words variant="small" tone={tone} maxFontSizeMultiplier={1.2}>
      {text}
    </Words>
  );
}

function tickText(value: number) {
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

/** The grid, axis labels and target that all our charts share. It grows past `height` if it can. */
export function Plot({
  ticks,
  target,
  xLabels,
  stops,
  summary,
  height,
  children,
}: PlotProps) {
  const palette = usePalette();
  const [size, setSize] = useState<PlotSize | null>(null);
  const top = ticks.at(-1) ?? 1;
  const at = (value: number) =>
    ({ top: `${100 - (value / top) * 100}%` }) as const;
  const crowdsTarget = (tick: number) =>
    target !== undefined && Math.abs(tick - target.value) / top < 0.13;

  return (
    <View
      style={[styles.plot, { minHeight: height }]}
      testID="plot"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, layout.untouchable]}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.level, at(tick)]}>
            <View style={styles.tick}>
              {!crowdsTarget(tick) && <AxisLabel text={tickText(tick)} />}
            </View>
            <View
              style={[styles.gridLine, { backgroundColor: palette.track }]}
            />
          </View>
        ))}
        {size && children(size)}
        {size && target && (
          <View style={[styles.level, at(target.value)]}>
            <View style={styles.tick}>
              <AxisLabel text={tickText(target.value)} tone={target.tone} />
            </View>
            <Svg width={size.width} height={2}>
              <Line
                x2={size.width}
                y1={1}
                y2={1}
                stroke={palette[target.tone].text}
                strokeDasharray="4 4"
              />
            </Svg>
          </View>
        )}
        {xLabels.map(({ x, text }) => (
          <View
            key={x}
            style={[
              styles.xLabel,
              { left: `${x * 100}%` },
              x === 0 && styles.atStart,
              x === 1 && styles.atEnd,
            ]}
          >
            <AxisLabel text={text} />
          </View>
        ))}
      </View>
      <PlotReader width={size?.width ?? 1} stops={stops} summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexGrow: 1,
    marginLeft: AXIS_WIDTH,
    marginTop: SPACE.tight,
    marginBottom: LABEL.height,
  },
  level: {
    position: 'absolute',
    left: -AXIS_WIDTH,
    right: 0,
    height: LABEL.height,
    marginTop: -LABEL.height / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tick: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: 1 },
  xLabel: {
    position: 'absolute',
    top: '100%',
    width: LABEL.width,
    marginLeft: -LABEL.width / 2,
    paddingTop: 6,
    alignItems: 'center',
  },
  atStart: { marginLeft: 0, alignItems: 'flex-start' },
  atEnd: { marginLeft: -LABEL.width, alignItems: 'flex-end' },
});
