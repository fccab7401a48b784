export { ChartLegend } from './ChartLegend';
export { ChartPlaceholder } from './ChartPlaceholder';
export { ChartReadout } from './ChartReadout';
export { TimeAxis, type AxisTick } from './TimeAxis';
export { TimeBarChart } from './TimeBarChart';
export { TimeLineChart } from './TimeLineChart';
export { createClockTicks } from './clockTicks';
