import type { EventDetails, HistoryItem } from '@/api/schema';
import type { IconName } from '@/components';
import type { Tone } from '@/theme/colors';

export type HistoryEvent = Extract<HistoryItem, { kind: 'event' }>;
export type DetailsOfCode<Code> = Extract<EventDetails, { code: Code }>;

export const BADGE_TONES = {
  failed: 'danger',
  partial: 'warning',
  refused: 'neutral',
  superseded: 'neutral',
} as const;

export interface EventDescription {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Who or what caused the event. By default, its actor. */
  origin?: string;
  badge?: keyof typeof BADGE_TONES;
  /** A sentence that explains a failure. */
  reason?: string;
}
