import { useWindowDimensions } from 'react-native';

import { useColors } from '@/theme/useColors';
import { useFormatters } from '@/utils/useFormatters';

import type { ValueScale } from './valueScale';

const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 8;
const MIN_LABEL_SPACING = 18;

/** The gifted-charts props that bar and line charts share. */
export function useValueAxis({ ticks, step, fractionDigits }: ValueScale, plotHeight: number) {
  const colors = useColors();
  const { formatNumber } = useFormatters();
  // The labels have a fixed width and gifted-charts cannot cap their scaling, so it is cancelled.
  const fontSize = LABEL_FONT_SIZE / useWindowDimensions().fontScale;
  const stepHeight = plotHeight / (ticks.length - 1);
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / stepHeight);
  const labels = ticks.map((tick) =>
    Math.round(tick / step) % labelInterval === 0
      ? formatNumber(tick, fractionDigits, fractionDigits)
      : ' ',
  );
  const maxLabelLength = Math.max(...labels.map((label) => label.length));
  return {
    stepValue: step,
    stepHeight,
    yAxisLabelTexts: labels,
    yAxisLabelWidth: maxLabelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP,
    yAxisTextStyle: { color: colors.textMuted, fontFamily: 'Poppins_400Regular', fontSize },
    yAxisThickness: 0,
    yAxisExtraHeight: 0,
    xAxisColor: colors.border,
    rulesColor: colors.border,
    dashWidth: 2,
    dashGap: 4,
    endSpacing: 0,
    disableScroll: true,
  };
}
