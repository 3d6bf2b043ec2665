import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { HEADROOM, MARKS_ONLY } from './marks-only';
import type { PlotSize } from './plot';

const WIDEST_BAR = 36;

interface BarsProps extends PlotSize {
  values: (number | null)[];
  top: number;
  color: string;
}

/** Each value has an equal share of the width, with its bar in the middle. */
export function Bars({ values, top, color, width, height }: BarsProps) {
  const share = width / values.length;
  const barWidth = Math.min(WIDEST_BAR, share * 0.62);
  const gap = share - barWidth;
  const radius = Math.min(6, barWidth / 2);
  // A sliver tells a real 0 from a day without meals.
  const sliver = (2 / height) * top;
  return (
    <View style={[styles.marks, { left: gap / 2 }]}>
      <BarChart
        {...MARKS_ONLY}
        data={values.map((value) =>
          value === null
            ? { value: 0, frontColor: 'transparent' }
            : { value: Math.max(value, sliver), frontColor: color },
        )}
        width={width - gap / 2}
        height={height}
        maxValue={top}
        barWidth={barWidth}
        spacing={gap}

        barBorderTopLeftRadius={radius}
        barBorderTopRightRadius={radius}
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: -HEADROOM, right: 0 },
});
