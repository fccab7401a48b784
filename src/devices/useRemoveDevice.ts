import { useTranslation } from 'react-i18next';
import { useDeleteDevice, useFetchDeviceRemovalImpact } from '@/api/resources/devices';
import type { Device } from '@/api/schema';
import { showErrorToast, showToast } from '@/components';
import { confirmRemoval } from './removalImpact';
import { isSafetyType } from './typeGuards';

export function useRemoveDevice() {
  const { t } = useTranslation();
  const fetchImpact = useFetchDeviceRemovalImpact();
  const deleteDevice = useDeleteDevice();

  /** Asks first. Resolves to whether the device was removed; a failure is shown as a toast. */
  async function removeDevice({ id, name, type }: Device): Promise<boolean> {
    try {
      const isConfirmed = await confirmRemoval(await fetchImpact.mutateAsync(id), {
        title: t('devices.removal.title', { name }),
        message: t(`devices.removal.consequences.${isSafetyType(type) ? type : 'other'}`),
        confirmLabel: t('common.remove'),
      });
      if (!isConfirmed) return false;
      await deleteDevice.mutateAsync(id);
      showToast(t('devices.removal.done', { name }));
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return { removeDevice, isRemoving: fetchImpact.isPending || deleteDevice.isPending };
}
