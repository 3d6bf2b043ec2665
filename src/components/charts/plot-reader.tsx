import { useState } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { layout } from '../layout';
import { Words } from '../words';

export interface PlotStop {
  /** From 0 at the plot's left edge to 1 at its right. */
  x: number;
  text: string;
}

interface PlotReaderProps {
  width: number;
  stops: PlotStop[];
  summary: string;
}

/** Shows the value nearest to a tap, and lets a screen reader step through them. */
export function PlotReader({ width, stops, summary }: PlotReaderProps) {
  const { text, page } = usePalette();
  const [index, setIndex] = useState(-1);
  const stop = stops[index];

  function pickNearest({ nativeEvent }: GestureResponderEvent) {
    const distances = stops.map(({ x }) =>
      Math.abs(x * width - nativeEvent.locationX),
    );
    const nearest = distances.indexOf(Math.min(...distances));
    setIndex(nearest === index ? -1 : nearest);
  }

  function step({ nativeEvent }: AccessibilityActionEvent) {
    const next = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    setIndex(Math.min(Math.max(next, 0), stops.length - 1));
  }

  if (stops.length === 0) {
    return (
      <View
        accessible
        role="img"
        aria-label={summary}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={stop?.text}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={step}
      onStartShouldSetResponder={() => true}
      onResponderRelease={pickNearest}
      style={StyleSheet.absoluteFill}
    >
      {stop && (
        <View style={[layout.fill, layout.untouchable]}>
          <View
            style={[
              styles.needle,
              { left: `${stop.x * 100}%`, backgroundColor: text },
            ]}
          />
          {/* The two spacers keep the bubble over the needle and inside the plot. */}
          <View style={styles.bubbleLine}>
            <View style={{ flexGrow: stop.x }} />
            <View style={[styles.bubble, { backgroundColor: text }]}>
              <Words variant="detailStrong" style={{ color: page }}>
                {stop.text}
              </Words>
            </View>
            <View style={{ flexGrow: 1 - stop.x }} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  needle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
  },
  bubbleLine: {
    flexDirection: 'row',
    marginTop: -SPACE.tight,
    marginHorizontal: -SPACE.gap,
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.field,
  },
});
