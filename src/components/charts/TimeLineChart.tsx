import { LineChart } from 'react-native-gifted-charts';

import { useColors } from '@/theme/useColors';

import { ChartFrame, type ChartProps } from './ChartFrame';
import { useValueAxis } from './useValueAxis';
import { createValueScale } from './valueScale';

const PLOT_HEIGHT = 108;

interface Props extends ChartProps {
  /** At equal intervals, with at least one number. Null leaves a gap. */
  values: (number | null)[];
  /** The smallest range of the value axis. */
  minSpan: number;
  /** Drawn as a line when it is within the value axis. */
  threshold?: number;
}

export function TimeLineChart({ values, minSpan, threshold = Infinity, ...chartProps }: Props) {
  const colors = useColors();
  const scale = createValueScale(
    values.flatMap((value) => value ?? []),
    minSpan,
  );
  const axisProps = useValueAxis(scale, PLOT_HEIGHT);
  // Relative to the axis minimum, where gifted-charts then also puts the missing values.
  const data = values.map((value, index) => ({
    value: value === null ? undefined : value - scale.min,
    hideDataPoint: index !== chartProps.selectedIndex,
  }));

  return (
    <ChartFrame
      {...chartProps}
      itemCount={values.length}
      axisWidth={axisProps.yAxisLabelWidth}
      plotHeight={PLOT_HEIGHT}
      renderPlot={(plotWidth, itemWidth) => (
        <LineChart
          {...axisProps}
          data={data}
          width={plotWidth}
          maxValue={scale.max - scale.min}
          noOfSections={scale.ticks.length - 1}
          spacing={itemWidth}
          initialSpacing={itemWidth / 2}
          interpolateMissingValues={false}
          color={colors.primary}
          thickness={2}
          dataPointsColor={colors.text}
          dataPointsRadius={4}
          areaChart
          startFillColor={colors.primary}
          endFillColor={colors.primary}
          startOpacity={0.28}
          endOpacity={0.02}
          showReferenceLine1={threshold > scale.min && threshold <= scale.max}
          referenceLine1Position={threshold - scale.min}
          referenceLine1Config={{ color: colors.warning, dashWidth: 5, dashGap: 4 }}
        />
      )}
    />
  );
}
