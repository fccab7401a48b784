import { i18n } from '@/i18n';

const MAX_LISTED_NAME_COUNT = 2;

/** `Main valve, Under the sink and 3 more` */
export function formatNameList(allNames: string[]): string {
  const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = allNames.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? i18n.t('safety.moreNames', { names, remainingCount }) : names;
}
