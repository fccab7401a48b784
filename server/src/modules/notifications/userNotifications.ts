import type { Context } from '../../context.js';
import type { Language } from '../../contract/primitives.js';
import { createId } from '../../db/ids.js';
import { getTranslator, type Translator } from '../../i18n/translator.js';
import { listActiveMembers } from '../members/service.js';
import type { User } from '../users/schemas.js';
import { findUserByEmail, getUserName } from '../users/service.js';
import { MessageBatch, type Tracking } from './messageBatch.js';
import { listPushRegistrations } from './pushRegistrations.js';
import type { PushMessage } from './schemas.js';

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notification {
  /** `critical` and `high` also go by SMS; `critical` uses the app's high-importance channel. */
  priority: 'critical' | 'high' | 'normal';
  target: PushMessage['target'];
  composeText: (t: Translator) => NotificationText;
  tracking?: Tracking;
}

interface UserNotification extends Notification {
  user: User;
}

interface MemberNotification extends Omit<Notification, 'tracking'> {
  /** The preference that turns this notification off. */
  preference?: keyof User['preferences'];
  /** The alarm on whose timeline the deliveries appear. */
  alarm?: Tracking['alarm'];
}

function addUserMessages(
  batch: MessageBatch,
  notification: UserNotification,
  pushTokens: string[],
): void {
  const { user, tracking, priority, target } = notification;
  const { title, body } = notification.composeText(getTranslator(user.language));
  const recipient = { userId: user.id, target };
  const push = { id: createId(), title, body, isCritical: priority === 'critical', target };
  batch.addSocketPush(push, tracking, recipient);
  for (const token of pushTokens) {
    batch.addMessage('push', { token, ...push }, tracking, { ...recipient, pushToken: token });
  }
  if (user.preferences.email) {
    batch.addMessage('email', { to: user.email, subject: title, text: body }, tracking, recipient);
  }
  if (user.preferences.sms && user.phone && priority !== 'normal') {
    batch.addMessage(
      'sms',
      { to: user.phone, text: formatSmsText({ title, body }) },
      tracking,
      recipient,
    );
  }
}

export function formatSmsText({ title, body }: NotificationText): string {
  return `Varde: ${title}. ${body}`;
}

/** Notifies each user in their language, on the channels that their preferences allow. */
export async function notifyUsers(
  transaction: Context,
  notifications: UserNotification[],
): Promise<void> {
  const registrations = await listPushRegistrations(
    transaction,
    notifications.map(({ user }) => user.id),
  );
  const batch = new MessageBatch(transaction);
  for (const notification of notifications) {
    const pushTokens = registrations
      .filter(({ userId }) => userId === notification.user.id)
      .map(({ token }) => token);
    addUserMessages(batch, notification, pushTokens);
  }
  await batch.enqueueMessages();
}

export async function notifyMembers(
  transaction: Context,
  homeId: string,
  { preference, alarm, ...notification }: MemberNotification,
): Promise<void> {
  const members = await listActiveMembers(transaction, [homeId]);
  const notifications = members
    .filter(({ user }) => !preference || user.preferences[preference])
    .map(({ user }): UserNotification => ({
      ...notification,
      user,
      tracking: alarm && {
        alarm,
        audience: 'member',
        userId: user.id,
        recipientName: getUserName(user),
      },
    }));
  await notifyUsers(transaction, notifications);
}

/** Always sends an email, and also a push if the address has an account. */
export async function notifyByEmailAddress(
  transaction: Context,
  { email, language }: { email: string; language: Language },
  notification: Omit<Notification, 'priority'>,
): Promise<void> {
  const { title, body } = notification.composeText(getTranslator(language));
  const batch = new MessageBatch(transaction);
  batch.addMessage('email', { to: email, subject: title, text: body });
  await batch.enqueueMessages();

  const user = await findUserByEmail(transaction, email);
  if (!user) return;
  const userWithoutEmail = { ...user, preferences: { ...user.preferences, email: false } };
  await notifyUsers(transaction, [{ ...notification, priority: 'normal', user: userWithoutEmail }]);
}

/** Whether anything but email can reach the user. */
export async function isReachableWhenAppClosed(context: Context, user: User): Promise<boolean> {
  const { sms, push } = context.channels;
  if (sms && user.phone && user.preferences.sms) return true;
  return push !== undefined && (await listPushRegistrations(context, [user.id])).length > 0;
}
