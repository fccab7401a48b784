import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, TextButton } from '@/components';
import { useCurrentTime } from '@/utils/serverClock';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';

import { formatPeriod, type Period } from './periods';

// Both headers have the same height, so the chart does not move under a dragging finger.
const HEADER_CLASS = '-mx-3 -my-1 flex-row items-center';

interface PeriodHeaderProps extends PropsWithChildren {
  period: Period;
  hasPrevious: boolean;
  onChange: (period: Period) => void;
}

export function PeriodHeader({ period, hasPrevious, onChange, children }: PeriodHeaderProps) {
  const { t } = useTranslation();
  const { unit, offset } = period;
  return (
    <View className={HEADER_CLASS}>
      <IconButton
        icon="chevron-back"
        label={t(`energy.consumption.${unit}.previous`)}
        isDisabled={!hasPrevious}
        onPress={() => onChange({ unit, offset: offset - 1 })}
      />
      <View className="flex-1">{children}</View>
      <IconButton
        icon="chevron-forward"
        label={t(`energy.consumption.${unit}.next`)}
        isDisabled={offset >= 0}
        onPress={() => onChange({ unit, offset: offset + 1 })}
      />
    </View>
  );
}

/** Names an earlier period. The current one is only announced. */
export function PeriodTitle({ period }: { period: Period }) {
  const title = formatPeriod(period, useCurrentTime(), useFormatters());
  useAnnouncement(title);
  if (period.offset === 0) return null;
  return (
    <AppText variant="label" color="link" role="heading" className="-mb-2">
      {title}
    </AppText>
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
