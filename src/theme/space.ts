export const SPACE = {
  hair: 4,
  tight: 8,
  gap: 12,
  inset: 16,
  side: 20,
  section: 24,
};

export const RADIUS = { field: 16, card: 20, sheet: 28, pill: 999 };

export const SIZE = {
  rail: 8,
  icon: 20,
  disc: 40,
  tap: 48,
  button: 56,
  content: 480,
};
