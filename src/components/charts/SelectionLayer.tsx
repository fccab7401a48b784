import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useServices } from '@/services/useServices';

/** A shorter horizontal movement can be the start of a vertical scroll. */
const MIN_DRAG_DISTANCE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartSelection {
  /** Describes the whole chart to a screen reader. */
  summary: string;
  selectedIndex: number | null;
  /** Describes the selected item to a screen reader. */
  selectionText: string | undefined;
  onSelect: (index: number) => void;
}

interface Props extends ChartSelection {
  itemCount: number;
  itemWidth: number;
}

/** Makes the whole plot one touch target: a tap or a drag selects the column under the finger. */
export function SelectionLayer({
  summary,
  selectedIndex,
  selectionText,
  onSelect,
  itemCount,
  itemWidth,
}: Props) {
  const { playHaptic } = useServices();
  const touchStart = useRef({ pageX: 0, locationX: 0 });

  function selectIndex(index: number) {
    const clampedIndex = Math.min(itemCount - 1, Math.max(0, index));
    if (clampedIndex === selectedIndex) return;
    playHaptic('selection');
    onSelect(clampedIndex);
  }

  // On Android, `locationX` is relative to another view once the finger leaves this one.
  function selectTouchedItem({ nativeEvent }: GestureResponderEvent, minDistance = 0) {
    const distance = nativeEvent.pageX - touchStart.current.pageX;
    if (Math.abs(distance) < minDistance) return;
    selectIndex(Math.floor((touchStart.current.locationX + distance) / itemWidth));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={selectionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex((selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        touchStart.current = { pageX, locationX };
      }}
      onResponderMove={(event) => selectTouchedItem(event, MIN_DRAG_DISTANCE)}
      onResponderRelease={(event) => selectTouchedItem(event)}
      className="flex-1"
    />
  );
}
