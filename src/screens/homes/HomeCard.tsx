import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import type { HomeSummary } from '@/api/schema';
import { useSession } from '@/api/session';
import { Badge, Card, CardRow, Icon } from '@/components';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';

const STATUS_BADGES = {
  smoke: { tone: 'danger', icon: 'flame' },
  leak: { tone: 'danger', icon: 'water' },
  motion: { tone: 'danger', icon: 'walk' },
  noHub: { tone: 'warning', icon: 'warning' },
  hubOffline: { tone: 'warning', icon: 'cloud-offline' },
  warning: { tone: 'warning', icon: 'warning' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
  noAlarms: { tone: 'success', icon: 'checkmark-circle' },
} as const;

const URGENT_ALARM_TYPES = ['smoke', 'leak', 'motion'] as const;

function getHomeStatus(
  { hub, openAlarmTypes }: HomeSummary,
  isOnline: boolean,
): keyof typeof STATUS_BADGES {
  const urgentType = URGENT_ALARM_TYPES.find((type) => openAlarmTypes.includes(type));
  if (urgentType) return urgentType;
  if (!hub) return 'noHub';
  if (!hub.online) return 'hubOffline';
  if (openAlarmTypes.length > 0) return 'warning';
  return isOnline ? 'noAlarms' : 'unknown';
}

interface Props {
  home: HomeSummary;
}

export function HomeCard({ home }: Props) {
  const { t } = useTranslation();
  const { resetToHome } = useHomeNavigation();
  const isCurrentHome = useSession().getLastHomeId() === home.id;
  const status = getHomeStatus(home, useIsOnline());
  return (
    <Card onPress={() => resetToHome(home.id)}>
      <CardRow
        icon="home"
        isIconFilled={isCurrentHome}
        title={home.name}
        subtitle={home.address}
        trailing={<Icon name="chevron-forward" size={20} />}
        isFlush
      />
      <View className="flex-row flex-wrap gap-2">
        <Badge {...STATUS_BADGES[status]} label={t(`homes.status.${status}`)} />
        <Badge tone="primary" label={t(`homes.roles.${home.role}`)} />
      </View>
    </Card>
  );
}
