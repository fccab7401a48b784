import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCanControl } from '@/api/snapshot';
import { AppText, Badge, Card, Icon, StatRow } from '@/components';
import { useFormatters } from '@/utils/useFormatters';

import { formatMetric, METRICS } from './metrics';
import { CONDITION_TONES, type RoomClimate } from './roomClimate';

interface Props extends PropsWithChildren {
  title: string;
  climate: RoomClimate;
  onPress?: () => void;
}

export function RoomClimateCard({ title, climate, onPress, children }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { condition } = climate;
  const isCurrent = useCanControl() && condition !== 'offline';
  return (
    <Card onPress={onPress}>
      <View className="-mb-1.5 flex-row items-center gap-2">
        <AppText variant="label" numberOfLines={2} className="flex-1">
          {title}
        </AppText>
        <Badge
          label={t(`climate.conditions.${condition}.label`)}
          tone={isCurrent ? CONDITION_TONES[condition] : 'neutral'}
        />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </View>
      <StatRow
        stats={METRICS.filter((metric) => climate[metric] !== null).map((metric) => ({
          label: t(`climate.metrics.${metric}`),
          value: formatMetric(metric, climate[metric], formatters),
          color: isCurrent ? 'text' : 'textMuted',
        }))}
      />
      {children}
    </Card>
  );
}
