import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '@/hooks/use-text-room';
import { NO_VALUE } from '@/lib/format';
import { SPACE } from '@/theme/space';
import type { TypeVariant } from '@/theme/type-scale';
import { Words } from './words';

interface FigureProps {
  label: string;
  value: string;
  size?: Extract<TypeVariant, 'figure' | 'liveFigure' | 'largeFigure'>;
  /** What `children` say, for a screen reader. */
  spokenExtra?: string;
  children?: ReactNode;
}

/** A labelled number, for a `FigureGrid`. */
export function Figure({
  label,
  value,
  size = 'figure',
  spokenExtra,
  children,
}: FigureProps) {
  const { cramped } = useTextRoom();
  const spoken = `${label}: ${value === NO_VALUE ? 'no value' : value}`;
  return (
    <View
      accessible
      role="group"
      aria-label={spokenExtra ? `${spoken}, ${spokenExtra}` : spoken}
      style={[
        styles.figure,
        size !== 'largeFigure' && styles.half,
        cramped && styles.whole,
      ]}
    >
      <Words variant={size === 'figure' ? 'detail' : 'label'} tone="quiet">
        {label}
      </Words>
      <Words variant={size}>{value}</Words>
      {children}
    </View>
  );
}

/** Two figures to a line, or one where they do not fit. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.gap,
    columnGap: SPACE.inset,
  },
  figure: { minWidth: '47%' },
  half: { width: '47%' },
  whole: { width: '100%' },
});
