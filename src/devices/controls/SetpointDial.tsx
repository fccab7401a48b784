import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { AnnouncedText, AppText, IconButton } from '@/components';
import { useScrollLock } from '@/components/layout/scrollLock';
import { useFormatters } from '@/utils/useFormatters';
import { clampToRange, type Range } from '../ranges';
import { DialArc } from './DialArc';
import { getSetpointAtPoint, isNearArcPoint, roundSetpoint, SETPOINT_STEP_C } from './dialGeometry';
import type { ValueControlProps } from './valueControl';

export const DEFAULT_SETPOINT_C = 21;

interface Props extends ValueControlProps {
  range: Range;
  badge?: ReactNode;
  caption?: string;
}

function getTouchPoint({ nativeEvent }: GestureResponderEvent) {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

export function SetpointDial({ value, range, badge, caption, onChange, isDisabled }: Props) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const label = t('devices.controls.temperature');
  const isKnown = value !== null;
  const setpoint = draggedValue ?? value ?? DEFAULT_SETPOINT_C;
  const fraction = (clampToRange(setpoint, range) - range.min) / (range.max - range.min);

  useScrollLock(draggedValue !== null);

  function startDrag() {
    setDraggedValue(value);
    // Returning true keeps Android's scroll view from taking over the gesture.
    return true;
  }

  function finishDrag() {
    if (draggedValue !== null && draggedValue !== value) onChange(draggedValue);
    setDraggedValue(null);
  }

  return (
    <View className="items-center pt-2">
      <View
        // Only the thumb starts a drag, so that scrolling across the dial changes nothing.
        onStartShouldSetResponder={(event) =>
          isKnown && !isDisabled && isNearArcPoint(getTouchPoint(event), fraction)
        }
        onResponderGrant={startDrag}
        onResponderTerminationRequest={() => false}
        onResponderMove={(event) =>
          setDraggedValue(getSetpointAtPoint(getTouchPoint(event), range))
        }
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDraggedValue(null)}
        pointerEvents="box-only"
      >
        <DialArc fraction={isKnown ? fraction : null} hasThumb={!isDisabled} />
        <View className="absolute inset-0 items-center justify-center px-9">
          <View className="h-7 justify-center">{badge}</View>
          <AnnouncedText variant="hero" selectable={false}>
            {isKnown ? formatTemperature(setpoint) : '–'}
          </AnnouncedText>
          <AppText variant="secondary" maxFontSizeMultiplier={1.3} className="min-h-7 text-center">
            {caption}
          </AppText>
        </View>
      </View>
      <View className="-mt-5 flex-row gap-10 pb-2">
        <IconButton
          icon="remove"
          variant="tinted"
          isLarge
          label={t('common.decrease', { label })}
          isDisabled={isDisabled || setpoint <= range.min}
          onPress={() => onChange(roundSetpoint(setpoint - SETPOINT_STEP_C, range))}
        />
        <IconButton
          icon="add"
          variant="filled"
          isLarge
          label={t('common.increase', { label })}
          isDisabled={isDisabled || setpoint >= range.max}
          onPress={() => onChange(roundSetpoint(setpoint + SETPOINT_STEP_C, range))}
        />
      </View>
    </View>
  );
}
