import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { SelectionLayer, type ChartSelection } from './SelectionLayer';
import { TimeAxis, type AxisTick } from './TimeAxis';

/** Room for the upper half of the highest axis label. */
const TOP_PADDING = 8;

export interface ChartProps extends ChartSelection {
  ticks: AxisTick[];
  /** Labels one column, such as the current hour. */
  marker?: { index: number; label: string };
}

interface Props extends ChartProps {
  itemCount: number;
  axisWidth: number;
  plotHeight: number;
  renderPlot: (plotWidth: number, itemWidth: number) => ReactNode;
}

export function ChartFrame({
  ticks,
  marker,
  itemCount,
  axisWidth,
  plotHeight,
  renderPlot,
  ...selection
}: Props) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - axisWidth;
  const itemWidth = plotWidth / itemCount;
  const getColumnCenter = (index: number) => axisWidth + (index + 0.5) * itemWidth;

  return (
    <View
      className="-mb-2 -mt-1 gap-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        className="pointer-events-none"
        style={{ height: TOP_PADDING + plotHeight, paddingTop: TOP_PADDING }}
      >
        {plotWidth > 0 && (
          <>
            {[marker?.index, selection.selectedIndex].map(
              (index, lineIndex) =>
                typeof index === 'number' && (
                  <View
                    key={lineIndex}
                    className="absolute bottom-0 top-1 w-px bg-text-muted"
                    style={{ left: getColumnCenter(index) - 0.5 }}
                  />
                ),
            )}
            {renderPlot(plotWidth, itemWidth)}
            {marker && (
              <View
                className="absolute -top-1 -ml-[19px] w-[38px] items-center rounded-full bg-text"
                style={{ left: getColumnCenter(marker.index) }}
              >
                <AppText
                  variant="caption"
                  weight="medium"
                  color="card"
                  maxFontSizeMultiplier={1.15}
                >
                  {marker.label}
                </AppText>
              </View>
            )}
          </>
        )}
      </View>
      <View style={{ marginLeft: axisWidth }}>
        <TimeAxis ticks={ticks} />
      </View>
      <View className="absolute bottom-0 right-0 top-0" style={{ left: axisWidth }}>
        <SelectionLayer {...selection} itemCount={itemCount} itemWidth={itemWidth} />
      </View>
    </View>
  );
}
