import type { DeviceCandidate } from '@/api/schema';
import { i18n } from '@/i18n';

/** `frient FLSZB-110` */
export function getProductName({ vendor, model, label }: DeviceCandidate): string {
  return [vendor, model].filter(Boolean).join(' ') || (label ?? i18n.t('pairing.unknownDevice'));
}
