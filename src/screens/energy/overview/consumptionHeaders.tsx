import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnnouncedText, AppText, IconButton, TextButton } from '@/components';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters } from '@/utils/useFormatters';

import { formatPeriod, type Period } from './periods';

// Both headers have the same height, so the chart does not move under a dragging finger.
const HEADER_CLASS = '-mx-3 -my-2 flex-row items-center';

interface PeriodHeaderProps {
  period: Period;
  hasPrevious: boolean;
  onChange: (period: Period) => void;
}

export function PeriodHeader({ period, hasPrevious, onChange }: PeriodHeaderProps) {
  const { t } = useTranslation();
  const title = formatPeriod(period, useCurrentTime(), useFormatters());
  const { unit, offset } = period;
  return (
    <View className={HEADER_CLASS}>
      <IconButton
        icon="chevron-back"
        label={t(`energy.consumption.${unit}.previous`)}
        isDisabled={!hasPrevious}
        onPress={() => onChange({ unit, offset: offset - 1 })}
      />
      <AnnouncedText variant="label" role="heading" className="flex-1 text-center">
        {title}
      </AnnouncedText>
      <IconButton
        icon="chevron-forward"
        label={t(`energy.consumption.${unit}.next`)}
        isDisabled={offset >= 0}
        onPress={() => onChange({ unit, offset: offset + 1 })}
      />
    </View>
  );
}

interface BucketHeaderProps {
  title: string;
  hasHours: boolean;
  onShowHours: () => void;
  onClose: () => void;
}

export function BucketHeader({ title, hasHours, onShowHours, onClose }: BucketHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className={HEADER_CLASS}>
      <IconButton icon="close" label={t('energy.consumption.showTotal')} onPress={onClose} />
      <AppText variant="label" role="heading" className="flex-1">
        {title}
      </AppText>
      {hasHours && (
        <TextButton
          label={t('energy.consumption.showHours')}
          onPress={onShowHours}
          className="px-3"
        />
      )}
    </View>
  );
}
