import { CardList, CardRow, Icon } from '@/components';
import { useStore } from '@/utils/store';
import type { SimulatedDevice } from '../stack/simulator/types';
import { ActionRow } from './ActionRow';
import { expandedDeviceId } from './selection';

const NETWORK_STATUS_LABELS = { joined: '', pairing: 'Waiting to pair', left: 'Left the network' };

const STATE_LABELS = {
  isOpen: 'Open',
  isWet: 'Wet',
  hasSmoke: 'Smoke',
  isSounding: 'Sounding',
  isLocked: 'Locked',
  isJammed: 'Jammed',
  isOn: 'On',
};

function describeDevice({ room, networkStatus, state }: SimulatedDevice): string {
  const stateLabels = Object.entries(STATE_LABELS).map(([key, label]) => state[key] && label);
  return [room, NETWORK_STATUS_LABELS[networkStatus], ...stateLabels].filter(Boolean).join(' · ');
}

interface Props {
  hubPath: string;
  device: SimulatedDevice;
}

export function DeviceCard({ hubPath, device }: Props) {
  const { externalId, label, actions } = device;
  const isExpanded = useStore(expandedDeviceId) === externalId;
  return (
    <CardList>
      <CardRow
        title={label}
        subtitle={describeDevice(device)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => expandedDeviceId.setState(isExpanded ? null : externalId)}
      />
      {isExpanded &&
        actions.map((action) => (
          <ActionRow
            key={action.name}
            ownerPath={`${hubPath}/devices/${externalId}`}
            action={action}
          />
        ))}
    </CardList>
  );
}
