import type { TextStyle } from 'react-native';

export const REGULAR = 'Figtree_400Regular';
const SEMIBOLD = 'Figtree_600SemiBold';
const BOLD = 'Figtree_700Bold';

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

/** Digits of one width, so that a changing number does not shake. */
export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE_SCALE = {
  count: { ...face(BOLD, 68, 74, -2), ...TABULAR },
  largeFigure: { ...face(BOLD, 48, 54, -1.5), ...TABULAR },
  liveFigure: { ...face(BOLD, 28, 34, -0.4), ...TABULAR },
  figure: { ...face(BOLD, 22, 28), ...TABULAR },
  title: face(BOLD, 32, 36, -0.6),
  narrowTitle: face(BOLD, 28, 32, -0.5),
  heading: face(BOLD, 22, 28, -0.2),
  button: face(SEMIBOLD, 17, 24),
  body: face(REGULAR, 16, 24),
  bodyStrong: face(SEMIBOLD, 16, 24),
  detail: face(REGULAR, 14, 20),
  detailStrong: face(SEMIBOLD, 14, 20),
  small: face(SEMIBOLD, 12, 16),
  label: { ...face(SEMIBOLD, 12, 16, 1), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE_SCALE;

/** Text grows to 200%. Type that starts large grows less, so that a word still fits. */
export const MOST_GROWTH = 2;
export const GROWTH_LIMITS: Partial<Record<TypeVariant, number>> = {
  count: 1.2,
  largeFigure: 1.3,
  narrowTitle: 1.7,
};
