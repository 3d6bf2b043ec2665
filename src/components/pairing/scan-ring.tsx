import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { usePalette } from '@/theme/paper-theme';
import { Drawing, SensorShape, type DrawingProps } from '../drawings/drawing';

const RADIUS = 112;
const LENGTH = 2 * Math.PI * RADIUS;
const HALF_TURN = `a${RADIUS} ${RADIUS} 0 0 1 0`;
const CLOCKWISE_FROM_TOP = `M150 ${150 - RADIUS} ${HALF_TURN} ${2 * RADIUS} ${HALF_TURN} ${-2 * RADIUS}`;
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ScanRingProps extends DrawingProps {
  /** From 0 to 1. The ring takes a second to get there. */
  progress: number;
}

export function ScanRing({ size, progress }: ScanRingProps) {
  const { gentle } = usePalette();
  const filled = useSharedValue(0);
  const ring = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - filled.get()),
  }));

  useEffect(() => {
    filled.set(
      progress === 0
        ? 0
        : withTiming(progress, { duration: 1000, easing: Easing.linear }),
    );
  }, [filled, progress]);

  return (
    <Drawing size={size}>
      <Path
        d={CLOCKWISE_FROM_TOP}
        stroke={gentle.fill}
        strokeOpacity={0.16}
        strokeWidth={6}
      />
      {progress > 0 && (
        <AnimatedPath
          d={CLOCKWISE_FROM_TOP}
          stroke={gentle.fill}
          strokeWidth={6}
          strokeDasharray={[LENGTH, LENGTH]}
          animatedProps={ring}
        />
      )}
      <SensorShape x={150} y={150} width={64} />
    </Drawing>
  );
}
