import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { useTextRoom } from '@/hooks/use-text-room';
import { formatCount, formatNumber } from '@/lib/format';
import { gaugeStrength } from '@/lib/live-readings';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { TYPE_SCALE } from '@/theme/type-scale';
import { layout } from '../layout';
import { Words } from '../words';
import { Gauge } from './gauge';

/** A digit's width, as a share of its font size. */
const DIGIT_WIDTH = 0.58;

function ChewCount({ room }: { room: number }) {
  const tally = useLiveMeal((meal) => meal.tally);
  const chews = tally?.totalChews ?? 0;
  const lift = useSharedValue(0);
  const tick = useAnimatedStyle(() => ({
    transform: [{ translateY: lift.get() }],
  }));

  useEffect(() => {
    lift.set(
      withSequence(
        withTiming(-3, { duration: 60 }),
        withTiming(0, { duration: 160 }),
      ),
    );
  }, [chews, lift]);

  const count = formatNumber(chews);
  const warnings = tally?.warningCount
    ? formatCount(tally.warningCount, 'warning')
    : 'No warnings';
  const fontSize = Math.min(
    TYPE_SCALE.count.fontSize,
    room / (count.length * DIGIT_WIDTH),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatCount(chews, 'chew')}, ${warnings.toLowerCase()}`}
    >
      <Words variant="label" tone="quiet">
        Chews
      </Words>
      <Animated.View style={tick}>
        <Words variant="count" style={{ fontSize }}>
          {count}
        </Words>
      </Animated.View>
      <Words variant="detail" tone="quiet">
        {warnings}
      </Words>
    </View>
  );
}

function LiveGauge({ size }: { size: number }) {
  const { quiet } = usePalette();
  const reading = useLiveMeal((meal) => ({
    strength: gaugeStrength(meal),
    threshold: meal.setup.threshold,
  }));
  if (!reading) return null;
  // The label never changes, or a screen reader would speak at every chew.
  return (
    <TouchableRipple
      role="button"
      aria-label="Strength gauge. What is strength?"
      borderless
      onPress={() => router.navigate('/strength')}
      style={styles.gauge}
    >
      <View>
        <Gauge {...reading} size={size} />
        <View style={[layout.tightRow, styles.about]}>
          <Words variant="small" tone="quiet" maxFontSizeMultiplier={1.3}>
            Strength
          </Words>
          <Info size={14} color={quiet.text} />
        </View>
      </View>
    </TouchableRipple>
  );
}

export function CountAndGauge() {
  const { narrow, cramped } = useTextRoom();
  if (cramped) {
    return (
      <View style={layout.stack}>
        <ChewCount room={230} />
        <LiveGauge size={250} />
      </View>
    );
  }
  return (
    <View style={styles.sideBySide}>
      <ChewCount room={narrow ? 124 : 156} />
      <LiveGauge size={narrow ? 156 : 180} />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gauge: {
    alignSelf: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  about: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    gap: SPACE.hair,
  },
});
