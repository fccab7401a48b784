import { i18n } from '@/i18n';

/** `A`, `A and B`, or `A, B and 3 more`. Empty for no names. */
export function formatNameList([first = '', second, ...remainingNames]: string[]): string {
  if (second === undefined) return first;
  if (remainingNames.length === 0) return i18n.t('common.nameList.pair', { first, second });
  return i18n.t('common.nameList.truncated', {
    first,
    second,
    remainingCount: remainingNames.length,
  });
}
