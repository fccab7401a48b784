import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RANGES } from '@/api/constants';
import { AnnouncedText, AppText, IconButton, Spinner } from '@/components';
import { useColors } from '@/theme/useColors';
import { capitalizeText } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { clampToRange, type Range } from '../ranges';
import { formatAmperes } from '../units';
import type { PendingValueControlProps } from './valueControl';

const SLIDER_STYLE = { height: 44 };

interface Props extends PendingValueControlProps {
  label: string;
  range: Range;
  buttonStep: number;
  formatValue: (value: number) => string;
}

function LabeledSlider(props: Props) {
  const { label, range, buttonStep, formatValue, onChange, isDisabled } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const displayedValue = draggedValue ?? props.pendingValue ?? props.value;
  const position = displayedValue ?? range.min;
  const accentColor = isDisabled ? colors.chartBar : colors.primary;

  function commitValue(value: number) {
    setDraggedValue(null);
    onChange(clampToRange(Math.round(value), range));
  }

  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-center gap-2">
        <AppText variant="label" className="flex-1">
          {capitalizeText(label)}
        </AppText>
        {props.pendingValue !== undefined && <Spinner />}
        <AnnouncedText variant="title">
          {displayedValue === null ? t('common.unknown') : formatValue(displayedValue)}
        </AnnouncedText>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('common.decrease', { label })}
          isDisabled={isDisabled || position <= range.min}
          onPress={() => commitValue(position - buttonStep)}
        />
        {/* A screen reader uses the buttons: its adjustments never fire `onSlidingComplete`. */}
        <View aria-hidden className="flex-1">
          <Slider
            value={position}
            minimumValue={range.min}
            maximumValue={range.max}
            step={1}
            tapToSeek
            disabled={isDisabled}
            onValueChange={setDraggedValue}
            onSlidingComplete={commitValue}
            minimumTrackTintColor={accentColor}
            maximumTrackTintColor={colors.border}
            thumbTintColor={accentColor}
            style={SLIDER_STYLE}
          />
        </View>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('common.increase', { label })}
          isDisabled={isDisabled || position >= range.max}
          onPress={() => commitValue(position + buttonStep)}
        />
      </View>
    </View>
  );
}

export function BrightnessSlider(props: PendingValueControlProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <LabeledSlider
      label={t('devices.controls.brightness')}
      range={RANGES.lightLevel}
      buttonStep={10}
      formatValue={formatPercent}
      {...props}
    />
  );
}

export function ChargeCurrentSlider(props: PendingValueControlProps & { range: Range }) {
  const { t } = useTranslation();
  return (
    <LabeledSlider
      label={t('devices.controls.chargeCurrent')}
      buttonStep={1}
      formatValue={formatAmperes}
      {...props}
    />
  );
}
