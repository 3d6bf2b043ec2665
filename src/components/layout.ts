import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/theme/space';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: SPACE.gap },
  tightStack: { gap: SPACE.tight },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Two ends of a line, which wraps when the text is large. */
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
  },
  column: {
    width: '100%',
    maxWidth: SIZE.content + 2 * SPACE.side,
    alignSelf: 'center',
    paddingHorizontal: SPACE.side,
  },
  untouchable: { pointerEvents: 'none' },
});
