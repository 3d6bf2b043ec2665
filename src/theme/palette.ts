export const LIGHT = {
  page: '#FFFFFF',
  /** Sheets and dialogs. */
  raised: '#FFFFFF',
  text: '#111111',
  rule: '#DEDED9',
  track: '#E9E9E5',
  timeBar: '#6F88B4',
  ripple: '#8080802E',
  scrim: '#00000073',
  quiet: { fill: '#8B8B86', text: '#62625E', tint: '#F3F3F0' },
  gentle: { fill: '#4A8C79', text: '#2C6B59', tint: '#E6F2ED' },
  firm: { fill: '#B9852F', text: '#825500', tint: '#FAF0DC' },
  tooStrong: { fill: '#CF5B4A', text: '#9A3B2E', tint: '#FBE9E5' },
};

export type Palette = typeof LIGHT;

/** `firm` is also amber for "take care", and `tooStrong` is also for errors. */
export type Tone = 'quiet' | 'gentle' | 'firm' | 'tooStrong';

export const DARK: Palette = {
  page: '#121312',
  raised: '#191B19',
  text: '#F4F4F1',
  rule: '#323431',
  track: '#2B2D2A',
  timeBar: '#6F88B4',
  ripple: '#80808040',
  scrim: '#000000B3',
  quiet: { fill: '#797B75', text: '#A9AAA4', tint: '#1F211F' },
  gentle: { fill: '#6FBFA6', text: '#8FD6BF', tint: '#172A24' },
  firm: { fill: '#DDAE5E', text: '#EBC47F', tint: '#2E2514' },
  tooStrong: { fill: '#EE8575', text: '#F6A89C', tint: '#361D19' },
};

export const BRAND_COLOR = LIGHT.gentle.fill;

/** Drawings keep these in light and dark; only their circle changes. */
export const DRAWING = {
  outline: '#111111',
  white: '#FFFFFF',
  mint: '#CFE6DC',
  green: LIGHT.gentle.fill,
  amber: DARK.firm.fill,
  blue: LIGHT.timeBar,
  skin: '#F6DCC4',
  skinShade: '#EFCDB0',
  cheek: '#F1B7A3',
  hair: '#4A3A30',
};
