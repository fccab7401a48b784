import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { HomeCaller } from '../../http/bindRoutes.js';
import { assertBelowLimit, ProblemError, requireFound } from '../../http/problemError.js';
import { getTranslator } from '../../i18n/translator.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { changeHome } from '../homes/service.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { getUserName } from '../users/service.js';
import type { EmergencyContact } from './schemas.js';
import { contacts } from './tables.js';

type ContactFields = Pick<EmergencyContact, 'name' | 'phone'>;

/** In escalation order. */
export function listContacts({ db }: Context, homeId: string): Promise<EmergencyContact[]> {
  return db.select().from(contacts).where(eq(contacts.homeId, homeId)).orderBy(contacts.order);
}

function selectContact(homeContacts: EmergencyContact[], contactId: string): EmergencyContact {
  return requireFound(
    homeContacts.find(({ id }) => id === contactId),
    'contact',
    contactId,
  );
}

/** Replaces the home's contacts with the result of `editList`, numbered in its order. */
function rewriteContacts(
  context: Context,
  homeId: string,
  editList: (homeContacts: EmergencyContact[]) => Omit<EmergencyContact, 'order'>[],
): Promise<EmergencyContact[]> {
  return changeHome(context, homeId, async (transaction) => {
    const editedContacts = editList(await listContacts(transaction, homeId));
    const rows = editedContacts.map((contact, index) => ({ ...contact, order: index + 1 }));
    await transaction.db.delete(contacts).where(eq(contacts.homeId, homeId));
    if (rows.length > 0) await transaction.db.insert(contacts).values(rows);
    emitHomeChanged(transaction, homeId, ['contacts', 'protection']);
    return rows;
  });
}

export async function createContact(
  context: Context,
  homeId: string,
  fields: ContactFields,
): Promise<EmergencyContact> {
  const id = createId();
  const homeContacts = await rewriteContacts(context, homeId, (currentContacts) => {
    assertBelowLimit('contactsPerHome', currentContacts.length);
    return [...currentContacts, { ...fields, id, homeId }];
  });
  return selectContact(homeContacts, id);
}

export async function updateContact(
  context: Context,
  homeId: string,
  contactId: string,
  changes: Partial<ContactFields>,
): Promise<EmergencyContact> {
  const homeContacts = await rewriteContacts(context, homeId, (currentContacts) =>
    currentContacts.map((contact) =>
      contact.id === contactId ? { ...contact, ...changes } : contact,
    ),
  );
  return selectContact(homeContacts, contactId);
}

export async function deleteContact(
  context: Context,
  homeId: string,
  contactId: string,
): Promise<void> {
  await rewriteContacts(context, homeId, (currentContacts) => {
    const deletedContact = selectContact(currentContacts, contactId);
    return currentContacts.filter((contact) => contact !== deletedContact);
  });
}

/** Contacts that `contactIds` omits follow in their current order. */
export function reorderContacts(
  context: Context,
  homeId: string,
  contactIds: string[],
): Promise<EmergencyContact[]> {
  return rewriteContacts(context, homeId, (currentContacts) => {
    const listedContacts = contactIds.map((id) => selectContact(currentContacts, id));
    return [...new Set([...listedContacts, ...currentContacts])];
  });
}

export async function sendTestMessage(
  context: Context,
  { home, user }: HomeCaller,
  contactId: string,
): Promise<void> {
  const { phone } = selectContact(await listContacts(context, home.id), contactId);
  const sendSms = context.channels.sms;
  if (!sendSms) throw new ProblemError('channelUnavailable', 'SMS_WEBHOOK_URL is not configured');
  await consumeRateLimit(context, 'testMessagesPerUser', user.id);
  const t = getTranslator(user.language);
  const text = t('contactTest', {
    inviter: getUserName(user),
    home: home.name,
    address: home.address,
  });
  try {
    await sendSms(createId(), { to: phone, text });
  } catch (error) {
    context.logger.error({ err: error }, 'Sending a test message failed');
    throw new ProblemError('deliveryFailed', 'The SMS webhook did not accept the message');
  }
}
