/** The room that gifted-charts always leaves above its top value. */
export const HEADROOM = 10;

/** Has gifted-charts draw its bars or line alone; `Plot` draws what is around them. */
export const MARKS_ONLY = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: HEADROOM,
  xAxisThickness: 0,
  initialSpacing: 0,
  endSpacing: 0,
} as const;
