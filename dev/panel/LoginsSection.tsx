import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { STORAGE_KEYS } from '@/api/session';
import { AppText, CardList, CardRow, SectionHeader } from '@/components';
import type { StackStatus } from '../stack/control/types';
import { useControlMutation } from './controlQueries';

async function restartWithToken({ token }: { token: string }): Promise<void> {
  await AsyncStorage.multiRemove(Object.values(STORAGE_KEYS));
  await AsyncStorage.setItem(STORAGE_KEYS.token, token);
  await reloadAppAsync();
}

export function LoginsSection({ status }: { status: StackStatus }) {
  const { sendRequest, isPending } = useControlMutation(restartWithToken);
  return (
    <>
      <SectionHeader title="Sign-in codes" />
      {status.signInCodes.length === 0 && (
        <AppText variant="secondary">A code that the app asks for appears here.</AppText>
      )}
      <CardList>
        {status.signInCodes.map(({ email, code }) => (
          <CardRow
            key={code}
            title={email}
            trailing={
              <AppText variant="title" selectable>
                {code}
              </AppText>
            }
          />
        ))}
      </CardList>
      <SectionHeader title="Sign in as" />
      <CardList>
        {status.logins.map(({ email, displayName, description }) => (
          <CardRow
            key={email}
            title={displayName}
            subtitle={`${description}\n${email}`}
            isDisabled={isPending}
            onPress={() => sendRequest({ method: 'POST', path: '/sessions', body: { email } })}
          />
        ))}
      </CardList>
    </>
  );
}
