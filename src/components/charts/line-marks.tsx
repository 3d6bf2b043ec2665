import { StyleSheet, View } from 'react-native';
import {
  LineChart,
  type lineDataItem,
  type LineSegment,
} from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';
import { MAX_STRENGTH } from '@/lib/strength';
import type { LinePoint } from '@/lib/strength-line';
import { usePalette } from '@/theme/paper-theme';
import { HEADROOM, MARKS_ONLY } from './marks-only';
import type { PlotSize } from './plot';

const DOT_RADIUS = 4;
/** Drawn past both ends, so that a dot on an edge is whole. */
const BLEED = DOT_RADIUS + 2;
const noLabel = () => null;

interface MarksProps extends PlotSize {
  line: LinePoint[][];
  xOf: (t: number) => number;
}

/** Not the library's `areaChart`: under a broken line its path is invalid, and crashes Android. */
function Shade({ line, xOf, width, height }: MarksProps) {
  const { gentle } = usePalette();
  const shapes = line.map((stretch) => {
    const xs = stretch.map(({ t }) => xOf(t));
    const top = stretch.map(
      ({ strength }, index) =>
        `L${xs[index]} ${height * (1 - strength / MAX_STRENGTH)}`,
    );
    return `M${xs[0]} ${height} ${top.join(' ')} L${xs.at(-1)} ${height}`;
  });
  return (
    <Svg width={width} height={height}>
      <Path d={shapes.join(' ')} fill={gentle.fill} fillOpacity={0.14} />
    </Svg>
  );
}

/** The library joins all its points, so the line is clear and each stretch is a coloured segment. */
function Strokes({ line, xOf, width, height }: MarksProps) {
  const { gentle, tooStrong } = usePalette();
  const points: { x: number; value: number; dot?: string }[] = [
    { x: -BLEED, value: 0 },
  ];
  const segments: LineSegment[] = [];

  for (const stretch of line) {
    const startIndex = points.length;
    const loneDot = stretch.length === 1 ? gentle.fill : undefined;
    for (const { t, strength, warned } of stretch) {
      points.push({
        x: xOf(t),
        value: strength,
        dot: warned ? tooStrong.fill : loneDot,
      });
    }
    if (!loneDot) {
      segments.push({
        startIndex,
        endIndex: points.length - 1,
        color: gentle.fill,
      });
    }
  }

  const data = points.map<lineDataItem>(({ x, value, dot }, index) => ({
    value,
    spacing: (points[index + 1]?.x ?? width + BLEED) - x,
    hideDataPoint: !dot,
    dataPointColor: dot,
    labelComponent: noLabel,
  }));

  return (
    <View style={styles.strokes}>
      <LineChart
        {...MARKS_ONLY}
        data={data}
        width={width + 2 * BLEED}
        height={height}
        maxValue={MAX_STRENGTH}
        color="transparent"
        lineSegments={segments}
        dataPointsRadius={DOT_RADIUS}
      />
    </View>
  );
}

export function LineMarks(marks: MarksProps) {
  return (
    <>
      <Shade {...marks} />
      <Strokes {...marks} />
    </>
  );
}

const styles = StyleSheet.create({
  strokes: {
    position: 'absolute',
    top: -HEADROOM,
    left: -BLEED,
    right: -BLEED,
  },
});
