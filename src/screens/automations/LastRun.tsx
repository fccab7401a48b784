import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Automation } from '@/api/schema';
import { AppText, Badge } from '@/components';
import { useFormatters } from '@/utils/useFormatters';

const OUTCOME_BADGES = {
  done: { tone: 'success', icon: 'checkmark-circle' },
  partial: { tone: 'warning', icon: 'warning' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface Props {
  automation: Automation;
  className: string;
}

export function LastRun({ automation: { lastRun, lastOutcome }, className }: Props) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  return (
    <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-1 ${className}`}>
      <AppText variant="secondary">
        {lastRun
          ? t('automations.lastRun', { day: formatDay(lastRun), time: formatTime(lastRun) })
          : t('automations.neverRun')}
      </AppText>
      {lastOutcome && (
        <Badge label={t(`automations.outcomes.${lastOutcome}`)} {...OUTCOME_BADGES[lastOutcome]} />
      )}
    </View>
  );
}
