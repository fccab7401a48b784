export { listMonthPeaks } from './peaks.js';
