import { CardList, CardRow, Icon } from '@/components';
import { useStore } from '@/utils/store';
import type { SimulatedDevice } from '../stack/simulator/types';
import { ActionRow } from './ActionRow';
import { expandedDeviceId } from './selection';

const NETWORK_STATUS_LABELS = { joined: '', pairing: 'Waiting to pair', left: 'Left the network' };

interface Props {
  hubPath: string;
  device: SimulatedDevice;
}

export function DeviceCard({ hubPath, device }: Props) {
  const { externalId, label, room, networkStatus, state, actions } = device;
  const isExpanded = useStore(expandedDeviceId) === externalId;
  const details = [
    room,
    NETWORK_STATUS_LABELS[networkStatus],
    state.isSounding === true && 'Sounding',
    ...actions.map((action) => action.kind === 'toggle' && action.value && action.label),
  ];
  return (
    <CardList>
      <CardRow
        title={label}
        subtitle={details.filter(Boolean).join(' · ')}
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
