import type { Context } from '../../context.js';
import { getTranslator, type Translator } from '../../i18n/translator.js';
import { enqueueAssociationAllClear } from '../associations/service.js';
import type { Home } from '../homes/schemas.js';
import { formatSmsText, MessageBatch, notifyMembers } from '../notifications/service.js';
import { getUser } from '../users/service.js';
import type { AlarmRow, EscalationRow } from './tables.js';
import { composeAllClearText, composeEscalationText } from './texts.js';

interface EscalationRecipients {
  escalationId: string;
  contacts: EscalationRow['alertedContacts'];
  includesAlarmCentre: boolean;
}

interface EscalationMessage extends EscalationRecipients {
  type: 'smokeAlarm' | 'allClear';
  composeText: (t: Translator) => string;
}

/** Contacts and the alarm centre get the admin's language. */
async function sendToRecipients(
  transaction: Context,
  home: Home,
  alarm: AlarmRow,
  message: EscalationMessage,
): Promise<void> {
  const admin = await getUser(transaction, home.ownerId);
  const text = message.composeText(getTranslator(admin.language));
  const batch = new MessageBatch(transaction);
  // A contact who was alerted in several rounds is listed once for each.
  const nameByPhone = new Map(message.contacts.map(({ phone, name }) => [phone, name]));
  for (const [phone, name] of nameByPhone) {
    batch.addMessage(
      'sms',
      { to: phone, text },
      { alarm, audience: 'contact', recipientName: name },
    );
  }
  if (message.includesAlarmCentre) {
    const report = {
      type: message.type,
      escalationId: message.escalationId,
      homeId: home.id,
      homeName: home.name,
      address: home.address,
      roomName: alarm.roomName,
      triggeredAt: alarm.triggeredAt.toISOString(),
      isCleared: alarm.clearedAt !== null,
      text,
    };
    batch.addMessage('alarmCentre', report, { alarm, audience: 'alarmCentre' });
  }
  await batch.enqueueMessages();
}

export function sendEscalationMessages(
  transaction: Context,
  home: Home,
  alarm: AlarmRow,
  recipients: EscalationRecipients,
): Promise<void> {
  return sendToRecipients(transaction, home, alarm, {
    ...recipients,
    type: 'smokeAlarm',
    composeText: (t) => composeEscalationText(t, home, alarm),
  });
}

/** `alarm` is the one whose end or acknowledgement ended the escalation. */
export async function sendAllClear(
  transaction: Context,
  home: Home,
  alarm: AlarmRow,
  escalation: EscalationRow,
): Promise<void> {
  const isCleared = alarm.clearedAt !== null;
  const outcome = isCleared ? 'cleared' : 'closed';
  await notifyMembers(transaction, home.id, {
    alarm,
    priority: 'high',
    target: { kind: 'alarm', homeId: home.id, alarmId: alarm.id },
    composeText: (t) => composeAllClearText(t, home.name, outcome),
  });
  await sendToRecipients(transaction, home, alarm, {
    type: 'allClear',
    escalationId: escalation.id,
    contacts: escalation.alertedContacts,
    includesAlarmCentre: escalation.isAlarmCentreAlerted,
    composeText: (t) =>
      formatSmsText(composeAllClearText(t, `${home.name}, ${home.address}`, outcome)),
  });
  await enqueueAssociationAllClear(transaction, home, isCleared);
}
