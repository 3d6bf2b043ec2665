import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Rect } from 'react-native-svg';
import { DRAWING } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';

export interface DrawingProps {
  size: number;
}

/** Our one hand: dark outline and flat fill on a tinted circle, 300 units wide. */
export function Drawing({
  size,
  children,
}: DrawingProps & { children: ReactNode }) {
  const clip = useId();
  const { gentle } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 300 300">
        <Defs>
          <ClipPath id={clip}>
            <Circle cx={150} cy={150} r={150} />
          </ClipPath>
        </Defs>
        <Circle cx={150} cy={150} r={150} fill={gentle.tint} />
        <G
          clipPath={`url(#${clip})`}
          fill="none"
          stroke={DRAWING.outline}
          strokeWidth={3.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

interface SensorShapeProps {
  x: number;
  y: number;
  width: number;
}

/** The sensor, centred on x and y. */
export function SensorShape({ x, y, width }: SensorShapeProps) {
  const height = width * 1.8;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={width / 2}
        fill={DRAWING.white}
      />
      <Circle
        cx={x}
        cy={y - width * 0.36}
        r={width * 0.15}
        fill={DRAWING.green}
        stroke="none"
      />
    </>
  );
}
