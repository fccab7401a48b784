import type { PriceBasis } from '@/api/schema';
import { i18n } from '@/i18n';

function getSurchargeKey({ includesGridFee, includesVat }: PriceBasis) {
  if (includesGridFee) return includesVat ? 'both' : 'gridFee';
  return includesVat ? 'vat' : 'none';
}

/** `Spot price, without grid fee and VAT` */
export function describePriceBasis(basis: PriceBasis): string {
  return i18n.t(`energy.basis.surcharges.${getSurchargeKey(basis)}`, {
    price: i18n.t(`energy.basis.models.${basis.model}`),
  });
}
