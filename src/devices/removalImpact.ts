import type { RemovalImpact } from '@/api/schema';
import { confirmAction } from '@/components';
import { i18n } from '@/i18n';

function listAffectedRules({ automations, energyRules }: RemovalImpact): string[] {
  return [
    ...automations.map(({ name, willBeDisabled }) =>
      i18n.t(`devices.impact.${willBeDisabled ? 'automationDisabled' : 'automationChanged'}`, {
        name,
      }),
    ),
    ...energyRules.map(({ deviceName }) =>
      i18n.t('devices.impact.energyRule', { name: deviceName }),
    ),
  ];
}

/** Asks before a device or room is removed, listing the rules that the removal changes. */
export function confirmRemoval(
  impact: RemovalImpact,
  { message, ...labels }: { title: string; message: string; confirmLabel: string },
): Promise<boolean> {
  const items = listAffectedRules(impact);
  return confirmAction({
    ...labels,
    message: items.length > 0 ? `${message} ${i18n.t('devices.impact.introduction')}` : message,
    items,
    icon: 'trash',
    isDestructive: true,
  });
}
