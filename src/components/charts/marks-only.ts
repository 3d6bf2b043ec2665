/** Has gifted-charts draw its bars or line alone; `Plot` draws what is around them. */
export const MARKS_ONLY = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 10,
  xAxisThickness: 0,
  endSpacing: 0,
} as const;
