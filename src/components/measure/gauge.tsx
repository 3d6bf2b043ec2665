import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { NO_VALUE } from '@/lib/format';
import {
  MAX_STRENGTH,
  shownReading,
  zoneOf,
  zoneRanges,
  ZONES,
} from '@/lib/strength';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS } from '@/theme/space';
import { layout } from '../layout';
import { ZONE_NAMES } from '../strength-words';
import { Words } from '../words';

const SWEEP_DEGREES = 224;
const STROKE = 13;
const KNOB = 24;
/** In strength points: room for the round ends where two zones meet. */
const ZONE_INSET = 2.8;

function degreesAt(strength: number) {
  return (strength / MAX_STRENGTH - 0.5) * SWEEP_DEGREES;
}

function arcPath(size: number, { from, to }: { from: number; to: number }) {
  const radius = (size - KNOB) / 2;
  const pointAt = (strength: number) => {
    const angle = (degreesAt(strength) * Math.PI) / 180;
    return `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
  };
  const start = from === 0 ? from : from + ZONE_INSET;
  const end = to === MAX_STRENGTH ? to : to - ZONE_INSET;
  return `M${pointAt(start)} A${radius} ${radius} 0 0 1 ${pointAt(end)}`;
}

interface GaugeProps {
  /** Null is at rest. */
  strength: number | null;
  threshold: number;
  size: number;
}

export function Gauge({ strength, threshold, size }: GaugeProps) {
  const palette = usePalette();
  const zone = strength === null ? null : zoneOf(strength, threshold);
  const degrees = useSharedValue(degreesAt(strength ?? 0));
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    degrees.set(
      withTiming(degreesAt(strength ?? 0), {
        duration: strength === null ? 700 : 260,
      }),
    );
  }, [degrees, strength]);

  const height = size * 0.82;
  const knobColors = {
    backgroundColor: palette.page,
    borderColor: zone ? palette.text : palette.quiet.fill,
  };
  return (
    <View style={{ width: size, height }}>
      <Svg width={size} height={height}>
        {ZONES.map((name) => (
          <Path
            key={name}
            d={arcPath(size, zoneRanges(threshold)[name])}
            fill="none"
            stroke={palette[name].fill}
            strokeOpacity={name === zone ? 1 : 0.32}
            strokeWidth={STROKE}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Animated.View
        style={[styles.arm, { left: (size - KNOB) / 2, height: size }, turn]}
      >
        <View style={[styles.knob, knobColors]} />
      </Animated.View>
      <View style={[styles.reading, { top: size / 2 - 44 }]}>
        <Words
          variant="largeFigure"
          tone={zone ? undefined : 'quiet'}
          maxFontSizeMultiplier={1}
        >
          {strength === null ? NO_VALUE : shownReading(strength)}
        </Words>
        <Words variant="bodyStrong" tone={zone ?? 'quiet'}>
          {zone ? ZONE_NAMES[zone] : 'Resting'}
        </Words>
      </View>
      <View style={[layout.ends, styles.scale]}>
        {[0, MAX_STRENGTH].map((end) => (
          <Words
            key={end}
            variant="small"
            tone="quiet"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.end}
          >
            {end}
          </Words>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arm: { position: 'absolute', top: 0, width: KNOB, pointerEvents: 'none' },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
  },
  reading: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  scale: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  end: { width: 38 },
});
