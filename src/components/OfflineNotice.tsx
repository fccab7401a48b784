import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useSocket } from '@/api/connection';
import { HomeIdContext, useHomeId, useIsHomeLive, useSnapshotOptions } from '@/api/snapshot';
import { useFormatters } from '@/utils/useFormatters';
import { Notice } from './Notice';

function ReconnectNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const socket = useSocket();
  const queryClient = useQueryClient();

  function retryConnection() {
    socket.connect();
    void queryClient.invalidateQueries();
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('common.connection.offline')}
      message={message}
      action={{ label: t('common.retry'), onPress: retryConnection }}
    />
  );
}

function HomeOfflineNotice({ isOffline }: { isOffline: boolean }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isLive = useIsHomeLive();
  const { data: serverTime, failureCount } = useQuery({
    ...useSnapshotOptions(useHomeId()),
    select: (snapshot) => snapshot.serverTime,
    refetchOnMount: false,
  });

  const isOutdated = isOffline || (failureCount > 0 && !isLive);
  if (!isOutdated || !serverTime) return null;
  return (
    <ReconnectNotice
      message={t('common.connection.homeAsOf', { time: formatTimestamp(serverTime) })}
    />
  );
}

export function OfflineNotice() {
  const { t } = useTranslation();
  const isInHome = useContext(HomeIdContext) !== null;
  const isOffline = useConnection(({ status }) => status === 'offline');

  if (isInHome) return <HomeOfflineNotice isOffline={isOffline} />;
  return isOffline ? <ReconnectNotice message={t('common.connection.lastKnown')} /> : null;
}
