import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PowerLimit } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { AppText, Card, SectionHeader, StatRow } from '@/components';
import { useFormatters } from '@/utils/useFormatters';

import { PowerLimitSheet } from '../PowerLimitSheet';
import { CurrentHourCard } from './CurrentHourCard';
import { LimitActionList } from './LimitActionList';

interface Props {
  powerLimit: PowerLimit;
}

function PeaksCard({ powerLimit: { monthPeaks, meanPeakKwh } }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatKwh, formatTime } = useFormatters();
  if (meanPeakKwh === null) return null;
  return (
    <Card>
      <AppText variant="label" role="heading">
        {t('energy.peaks.title')}
      </AppText>
      <StatRow
        stats={monthPeaks.map(({ hourStart, kWh }) => ({
          value: formatKwh(kWh),
          label: `${formatDate(hourStart)} ${formatTime(hourStart)}`,
        }))}
      />
      <AppText variant="secondary">
        {t('energy.peaks.mean', { energy: formatKwh(meanPeakKwh) })}
      </AppText>
    </Card>
  );
}

export function PowerSection({ powerLimit }: Props) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [isEditing, setIsEditing] = useState(false);
  const { maxKw, recentActions } = powerLimit;
  const editAction = {
    label: t(maxKw === null ? 'energy.limit.set' : 'common.edit'),
    onPress: () => setIsEditing(true),
  };
  return (
    <>
      <SectionHeader title={t('energy.limit.title')} action={isAdmin ? editAction : undefined} />
      <CurrentHourCard maxKw={maxKw} />
      <PeaksCard powerLimit={powerLimit} />
      {recentActions.length > 0 && <LimitActionList actions={recentActions} />}
      {isEditing && <PowerLimitSheet maxKw={maxKw} onClose={() => setIsEditing(false)} />}
    </>
  );
}
