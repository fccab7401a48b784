import { useTranslation } from 'react-i18next';
import { RANGES } from '@/api/constants';
import { SegmentedControl } from '@/components';
import type { PendingValueControlProps } from './valueControl';

const MAX_LEVEL: number = RANGES.ventilationLevel.max;
const SPEED_OPTIONS = Array.from({ length: MAX_LEVEL }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface Props extends PendingValueControlProps {
  /** False for a fan that is only a switch. */
  hasLevels: boolean;
}

export function FanLevelControl({ value, hasLevels, ...controlProps }: Props) {
  const { t } = useTranslation();
  const runningOptions = hasLevels ? SPEED_OPTIONS : [{ value: MAX_LEVEL, label: t('common.on') }];
  return (
    <SegmentedControl
      label={t('devices.controls.fanLevel')}
      options={[{ value: 0, label: t('common.off') }, ...runningOptions]}
      value={value && !hasLevels ? MAX_LEVEL : (value ?? undefined)}
      {...controlProps}
    />
  );
}
