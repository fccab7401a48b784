import { BarChart } from 'react-native-gifted-charts';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { ChartFrame, type ChartProps } from './ChartFrame';
import { useValueAxis } from './useValueAxis';
import { createValueScale } from './valueScale';

const PLOT_HEIGHT = 72;
const MIN_AXIS_MAXIMUM = 0.1;
const GAP_SHARE = 0.24;
/** Distinguishes a value of zero from a missing one. */
const MIN_BAR_HEIGHT = 2;

interface Props extends ChartProps {
  /** A null `value` leaves a gap. */
  bars: { value: number | null; color: ColorName }[];
}

export function TimeBarChart({ bars, ...chartProps }: Props) {
  const colors = useColors();
  const values = bars.flatMap(({ value }) => value ?? []);
  const scale = createValueScale([0, MIN_AXIS_MAXIMUM, ...values], MIN_AXIS_MAXIMUM);
  const axisProps = useValueAxis(scale, PLOT_HEIGHT);
  const data = bars.map(({ value, color }, index) =>
    value === null
      ? { value: 0, frontColor: 'transparent' }
      : { value, frontColor: colors[index === chartProps.selectedIndex ? 'text' : color] },
  );

  return (
    <ChartFrame
      {...chartProps}
      itemCount={bars.length}
      axisWidth={axisProps.yAxisLabelWidth}
      plotHeight={PLOT_HEIGHT}
      renderPlot={(plotWidth, itemWidth) => (
        <BarChart
          {...axisProps}
          data={data}
          width={plotWidth}
          maxValue={scale.max}
          mostNegativeValue={scale.min}
          noOfSections={scale.ticks.filter((tick) => tick > 0).length}
          noOfSectionsBelowXAxis={scale.ticks.filter((tick) => tick < 0).length}
          barWidth={itemWidth * (1 - GAP_SHARE)}
          spacing={itemWidth * GAP_SHARE}
          initialSpacing={(itemWidth * GAP_SHARE) / 2}
          minHeight={MIN_BAR_HEIGHT}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
          disablePress
        />
      )}
    />
  );
}
