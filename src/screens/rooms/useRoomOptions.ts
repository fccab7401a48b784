import { useTranslation } from 'react-i18next';
import { useRooms } from '@/api/snapshot';
import type { Option } from '@/components';

/** The rooms that a device can be placed in. Null is no room. */
export function useRoomOptions(): Option<string | null>[] {
  const { t } = useTranslation();
  const options = useRooms().map(({ id, name }) => ({ value: id, label: name }));
  return [...options, { value: null, label: t('devices.tab.noRoom') }];
}
