import { useTranslation } from 'react-i18next';
import type { HomeSnapshot } from '@/api/schema';
import { useHomeSnapshot, useIsHomeLive } from '@/api/snapshot';
import { Notice } from '@/components';

function findHubProblem({ hub, status }: HomeSnapshot) {
  if (!hub) return 'missing';
  if (!hub.online) return 'offline';
  return status.isDeviceNetworkOnline === false ? 'networkOffline' : null;
}

/** Says why devices cannot be reached. The offline notice covers the phone's own connection. */
export function HubNotice() {
  const { t } = useTranslation();
  const isLive = useIsHomeLive();
  const problem = useHomeSnapshot(findHubProblem);
  if (!isLive || !problem) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t(`devices.hub.${problem}.title`)}
      message={t(`devices.hub.${problem}.message`)}
    />
  );
}
