import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useForwardedAlarms } from '@/api/resources/associations';
import type { ForwardedAlarm } from '@/api/schema';
import {
  BadgeRow,
  CardList,
  CardListItem,
  CardRow,
  EmptyState,
  ListScreen,
  QueryView,
  SectionHeader,
} from '@/components';
import { loadNextPage, NextPageControl } from '@/components/NextPageControl';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { useManagedAssociation } from '../AssociationProvider';
import { UNIT_STYLES } from '../units/unitStatus';
import { AssociationStatus } from './AssociationStatus';
import { JoinCodeCard } from './JoinCodeCard';
import { UnitsSection } from './UnitsSection';

function ForwardedAlarmRow({ alarm }: { alarm: ForwardedAlarm }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  return (
    <BadgeRow
      icon={UNIT_STYLES[alarm.type].icon}
      tone={alarm.isOver ? 'primary' : 'danger'}
      title={t(`association.alarmTitles.${alarm.type}`, { name: alarm.unitName })}
      subtitle={joinDetails(alarm.roomName, formatDayAndTime(alarm.raisedAt))}
      badge={
        alarm.isOver
          ? { label: t('association.feed.over'), tone: 'success' }
          : { label: t('alarms.states.active'), tone: 'danger' }
      }
    />
  );
}

function EmptyFeed() {
  const { t } = useTranslation();
  return (
    <CardList>
      <CardRow
        icon="shield-checkmark"
        title={t('history.empty.title')}
        subtitle={t('association.feed.emptyHint')}
      />
    </CardList>
  );
}

function EmptyAssociation() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="business" {...t('association.units.empty', { returnObjects: true })} />
      <JoinCodeCard />
    </>
  );
}

export function ManagedAssociationScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: associationId, name, units } = useManagedAssociation();
  const feedQuery = useForwardedAlarms(associationId);
  const alarms = feedQuery.data ?? [];

  const overview = (
    <>
      <AssociationStatus alarms={alarms} />
      <UnitsSection />
      <SectionHeader title={t('association.feed.title')} />
      <QueryView query={feedQuery} skeletonHeights={[146]} isCompact>
        {() => alarms.length === 0 && <EmptyFeed />}
      </QueryView>
    </>
  );

  return (
    <ListScreen
      title={name}
      headerAction={{
        label: t('association.settings.open'),
        onPress: () => navigation.navigate('AssociationSettings', { associationId }),
      }}
      isRefreshable
      listHeader={units.length > 0 ? overview : <EmptyAssociation />}
      items={alarms}
      getKey={({ id }) => id}
      renderItem={(alarm, index) => (
        <CardListItem isFirst={index === 0} isLast={index === alarms.length - 1}>
          <ForwardedAlarmRow alarm={alarm} />
        </CardListItem>
      )}
      onEndReached={() => loadNextPage(feedQuery)}
      listFooter={
        <View className="pt-3">
          <NextPageControl query={feedQuery} />
        </View>
      }
    />
  );
}
