import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryFilter } from '@/api/resources/history';
import { useHomeSnapshot } from '@/api/snapshot';
import {
  BottomSheet,
  Button,
  ChipGroup,
  FieldFrame,
  OptionSheet,
  PickerButton,
  SegmentedControl,
} from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';

const KINDS = ['all', 'alarm', 'event'] as const;
const ALARM_STATES = ['active', 'silenced', 'acknowledged', 'resolved'] as const;

export interface FilterProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

function KindFilter({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('history.filter.kind')}
      options={KINDS.map((kind) => ({ value: kind, label: t(`history.filter.kinds.${kind}`) }))}
      value={filter.kind ?? 'all'}
      onChange={(kind) =>
        onChange({ ...filter, kind: kind === 'all' ? undefined : kind, state: undefined })
      }
    />
  );
}

function StateFilter({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const label = t('history.filter.state');
  const options = ALARM_STATES.map((state) => ({
    value: state,
    label: t(`alarms.states.${state}`),
  }));
  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={[{ value: null, label: t('history.filter.anyState') }, ...options]}
        value={filter.state ?? null}
        onChange={(state) =>
          onChange(state ? { ...filter, state, kind: 'alarm' } : { ...filter, state: undefined })
        }
      />
    </FieldFrame>
  );
}

function DeviceFilter({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = useHomeSnapshot(({ devices, rooms }) =>
    devices.map(({ id, name, type, roomId }) => ({
      value: id,
      label: name,
      icon: getDeviceIcon(type),
      description: rooms.find((room) => room.id === roomId)?.name,
    })),
  );
  const allDevices = { value: null, label: t('history.filter.allDevices'), icon: 'apps' } as const;
  const selection = options.find(({ value }) => value === filter.deviceId) ?? allDevices;
  return (
    <>
      <PickerButton
        label={t('history.filter.device')}
        valueText={selection.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('history.filter.device')}
          options={[allDevices, ...options]}
          value={selection.value}
          onSelect={(deviceId) => onChange({ ...filter, deviceId: deviceId ?? undefined })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterSheet({ onClose, ...filterProps }: FilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('history.filter.title')} onClose={onClose}>
      <KindFilter {...filterProps} />
      <StateFilter {...filterProps} />
      <DeviceFilter {...filterProps} />
      <Button label={t('history.filter.apply')} onPress={onClose} className="mt-2" />
    </BottomSheet>
  );
}
