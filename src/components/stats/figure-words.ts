import { formatLength, formatNumber } from '@/lib/format';
import type { FigureName } from '@/lib/stats';

interface FigureWords {
  label: string;
  format: (value: number | null) => string;
  /** What follows the size of a change: "8% more", "3 gentler". */
  up: string;
  down: string;
}

export const FIGURE_WORDS: Record<FigureName, FigureWords> = {
  chews: {
    label: 'Total chews',
    format: formatNumber,
    up: '% more',
    down: '% fewer',
  },
  mealSeconds: {
    label: 'Average meal',
    format: formatLength,
    up: ' min longer',
    down: ' min shorter',
  },
  strength: {
    label: 'Average strength',
    format: formatNumber,
    up: ' stronger',
    down: ' gentler',
  },
  warnings: {
    label: 'Warnings',
    format: formatNumber,
    up: ' more',
    down: ' fewer',
  },
};
