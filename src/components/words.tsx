import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import {
  GROWTH_LIMITS,
  MOST_GROWTH,
  TYPE_SCALE,
  type TypeVariant,
} from '@/theme/type-scale';

interface WordsProps extends TextProps {
  children: ReactNode;
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Words({
  variant = 'body',
  tone,
  centered,
  style,
  ...props
}: WordsProps) {
  const palette = usePalette();
  const color = tone ? palette[tone].text : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={GROWTH_LIMITS[variant] ?? MOST_GROWTH}
      style={[
        TYPE_SCALE[variant],
        { color },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
