import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PowerLimit } from '@/api/schema';
import { AppText, Card, CardRow, TextButton } from '@/components';
import { formatAmperes } from '@/devices/units';
import { i18n } from '@/i18n';
import { capitalizeText, joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

import { truncateName } from '../loads';

const COLLAPSED_ROW_COUNT = 3;
const ACTION_ICONS = { reduced: 'trending-down', paused: 'pause', restored: 'checkmark' } as const;

type RecentAction = PowerLimit['recentActions'][number];

export function describeLimitAction({
  deviceName,
  action,
  currentA,
}: Pick<RecentAction, 'deviceName' | 'action' | 'currentA'>): string {
  const name = truncateName(deviceName);
  return action === 'reduced' && currentA !== null
    ? i18n.t('energy.actions.reducedTo', { name, current: formatAmperes(currentA) })
    : i18n.t(`energy.actions.${action}`, { name });
}

export function LimitActionList({ actions }: { actions: RecentAction[] }) {
  const { t } = useTranslation();
  const { formatKwh, formatTimestamp } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  function describeCause({ action, projectedKwh }: RecentAction) {
    if (action === 'restored') return null;
    return t('energy.actions.limitedCause', { energy: formatKwh(projectedKwh) });
  }

  return (
    <Card>
      <AppText variant="label" role="heading">
        {t('energy.actions.title')}
      </AppText>
      {(isExpanded ? actions : actions.slice(0, COLLAPSED_ROW_COUNT)).map((item, index) => (
        <CardRow
          key={index}
          icon={ACTION_ICONS[item.action]}
          title={describeLimitAction(item)}
          subtitle={joinDetails(capitalizeText(formatTimestamp(item.at)), describeCause(item))}
          isFlush
        />
      ))}
      {actions.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={
            isExpanded
              ? t('energy.actions.showFewer')
              : t('energy.actions.showAll', { total: actions.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-2"
        />
      )}
    </Card>
  );
}
