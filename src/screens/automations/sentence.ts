import type { DeviceAction, TriggerInput } from '@/api/schema';
import { i18n } from '@/i18n';
import type { Formatters } from '@/utils/useFormatters';
import { describeAction } from './actionText';
import { findDevice, type HomeInventory } from './homeInventory';
import type { Phrase } from './phrases';
import { describeTrigger } from './triggerText';

const MAX_ACTION_PHRASES = 4;

function listActionPhrases(
  actions: DeviceAction[],
  inventory: HomeInventory,
  formatters: Formatters,
): Phrase[] {
  const namedCount = actions.length > MAX_ACTION_PHRASES ? MAX_ACTION_PHRASES - 1 : actions.length;
  const phrases = actions
    .slice(0, namedCount)
    .map(
      (action) => describeAction(action, findDevice(inventory, action.deviceId), formatters).phrase,
    );
  if (namedCount === actions.length) return phrases;
  const before = i18n.t('automations.sentence.more', { actionCount: actions.length - namedCount });
  return [...phrases, { before, subject: '', after: '' }];
}

function getSeparator(index: number, phraseCount: number): string {
  if (index === phraseCount - 1) return '.';
  if (index === 0) return i18n.t('automations.sentence.afterTrigger');
  return index === phraseCount - 2 ? i18n.t('automations.sentence.beforeLast') : ', ';
}

/** `When Front door is unlocked, turn on Ceiling light and set Heater to 21.5°.` */
export function buildSentence(
  { trigger, actions }: { trigger: TriggerInput; actions: DeviceAction[] },
  inventory: HomeInventory,
  formatters: Formatters,
): Phrase[] {
  const phrases = [
    describeTrigger(trigger, inventory, formatters).phrase,
    ...listActionPhrases(actions, inventory, formatters),
  ];
  return phrases.map((phrase, index) => ({
    ...phrase,
    after: phrase.after + getSeparator(index, phrases.length),
  }));
}

export function joinPhrases(phrases: Phrase[]): string {
  return phrases.map(({ before, subject, after }) => before + subject + after).join('');
}
