import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

export function formatStackTime(instant: string): string {
  return format(instant, 'EEE d MMM HH:mm:ss', { in: tz('Europe/Oslo') });
}
