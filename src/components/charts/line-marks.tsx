import { StyleSheet, View } from 'react-native';
import {
  LineChart,
  type lineDataItem,
  type LineSegment,
} from 'react-native-gifted-charts';
import { MAX_STRENGTH } from '@/lib/strength';
import type { LinePoint } from '@/lib/strength-line';
import { usePalette } from '@/theme/paper-theme';
import { HEADROOM, MARKS_ONLY } from './marks-only';
import type { PlotSize } from './plot';

const DOT_RADIUS = 4;
/** Drawn past both ends, so that a dot on an edge is whole. */
const BLEED = DOT_RADIUS + 2;
const noLabel = () => null;

interface LineMarksProps extends PlotSize {
  line: LinePoint[][];
  xOf: (t: number) => number;
}

/**
 * The library draws one unbroken line and fills under all of it. So between two
 * stretches ours runs along the ground, unstroked.
 */
export function LineMarks({ line, xOf, width, height }: LineMarksProps) {
  const { gentle, tooStrong } = usePalette();
  const corners: { x: number; value: number; dot?: string }[] = [
    { x: -BLEED, value: 0 },
  ];
  const stroked: LineSegment[] = [];

  for (const stretch of line) {
    const loneDot = stretch.length === 1 ? gentle.fill : undefined;
    const points = stretch.map(({ t, strength, warned }) => ({
      x: xOf(t),
      value: strength,
      dot: warned ? tooStrong.fill : loneDot,
    }));
    const ground = points.map(({ x }) => ({ x, value: 0 }));
    const startIndex = corners.length + 1;
    corners.push(...ground.slice(0, 1), ...points, ...ground.slice(-1));
    if (!loneDot) {
      stroked.push({
        startIndex,
        endIndex: corners.length - 2,
        color: gentle.fill,
      });
    }
  }

  const data = corners.map<lineDataItem>(({ x, value, dot }, index) => ({
    value,
    spacing: (corners[index + 1]?.x ?? width + BLEED) - x,
    hideDataPoint: !dot,
    dataPointColor: dot,
    labelComponent: noLabel,
  }));

  return (
    <View style={styles.marks}>
      <LineChart
        {...MARKS_ONLY}
        data={data}
        width={width + 2 * BLEED}
        height={height}
        maxValue={MAX_STRENGTH}
        color="transparent"
        lineSegments={stroked}
        dataPointsRadius={DOT_RADIUS}
        areaChart
        startFillColor={gentle.fill}
        endFillColor={gentle.fill}
        startOpacity={0.14}
        endOpacity={0.14}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: -HEADROOM, left: -BLEED, right: -BLEED },
});
