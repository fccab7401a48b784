import { View } from 'react-native';
import { AppText, CardList } from '@/components';
import type { SentMessage } from '../stack/control/types';
import { useControlQuery } from './controlQueries';
import { formatStackTime } from './formatStackTime';

function describeRecipient({ channel, to }: SentMessage): string {
  return {
    email: `Email to ${to}`,
    sms: `SMS to ${to}`,
    push: `Push to installation ${to.slice(0, 8)}`,
    alarmCentre: to,
  }[channel];
}

export function MessagesSection() {
  const messages = useControlQuery<{ items: SentMessage[] }>('/messages').data?.items ?? [];
  return (
    <>
      <AppText variant="secondary">
        Every email, SMS, push and alarm centre message that the server sends appears here.
      </AppText>
      <CardList>
        {messages.map((message) => (
          <View key={message.id + message.to + message.receivedAt} className="py-3">
            <AppText variant="caption">
              {describeRecipient(message)} · {formatStackTime(message.receivedAt)}
            </AppText>
            {!!message.subject && <AppText variant="label">{message.subject}</AppText>}
            <AppText variant="secondary" color="text" selectable>
              {message.text}
            </AppText>
          </View>
        ))}
      </CardList>
    </>
  );
}
