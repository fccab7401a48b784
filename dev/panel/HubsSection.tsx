import { DEVICE_TYPES } from '@/api/constants';
import { AppText, CardList, ChipGroup, SectionHeader } from '@/components';
import { useStore } from '@/utils/store';
import type { HubDetail, HubSummary } from '../stack/control/types';
import type { SimulatedDevice } from '../stack/simulator/types';
import { ActionRow } from './ActionRow';
import { useControlQuery } from './controlQueries';
import { ControlSwitch } from './ControlSwitch';
import { DeviceCard } from './DeviceCard';
import { PairingCard } from './PairingCard';
import { selectedSerial } from './selection';

/** `DEVICE_TYPES` lists the safety devices first. */
function getTypeIndex({ types }: SimulatedDevice): number {
  return DEVICE_TYPES.findIndex((type) => type === types[0]);
}

function HubControls({ serial }: { serial: string }) {
  const path = `/hubs/${serial}`;
  const { data: hub } = useControlQuery<HubDetail>(path);
  if (!hub) return null;
  const devices = [...hub.devices].sort(
    (first, second) => getTypeIndex(first) - getTypeIndex(second),
  );
  return (
    <>
      <AppText variant="title" selectable className="text-center">
        {serial}
      </AppText>
      <CardList>
        <ControlSwitch
          title="Plugged in"
          value={hub.isPluggedIn}
          method="PATCH"
          path={path}
          field="isPluggedIn"
        />
        <ControlSwitch
          title="Internet"
          value={hub.isLinkOnline}
          method="PATCH"
          path={path}
          field="isLinkOnline"
        />
      </CardList>
      <PairingCard hubPath={path} />
      {devices.map((device) => (
        <DeviceCard key={device.externalId} hubPath={path} device={device} />
      ))}
      <SectionHeader title="Device network" />
      <CardList>
        {hub.actions.map((action) => (
          <ActionRow key={action.name} ownerPath={path} action={action} />
        ))}
      </CardList>
    </>
  );
}

export function HubsSection({ hubs }: { hubs: HubSummary[] }) {
  const serial = useStore(selectedSerial) ?? hubs[0]?.serial;
  if (!serial) return null;
  return (
    <>
      <ChipGroup
        label="Hub"
        options={hubs.map((hub) => ({ value: hub.serial, label: hub.label }))}
        value={serial}
        onChange={selectedSerial.setState}
      />
      <HubControls key={serial} serial={serial} />
    </>
  );
}
