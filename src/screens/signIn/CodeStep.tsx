import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasProblemCode } from '@/api/errors';
import { useVerifySignInCode } from '@/api/resources/account';
import { useSession } from '@/api/session';
import { Button, FieldFrame, TextButton } from '@/components';
import { describeError } from '@/i18n/describeError';
import { useServices } from '@/services/useServices';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { storeToken } = useSession();
  const verification = useVerifySignInCode();
  const [code, setCode] = useState('');

  function handleFailure(error: Error) {
    playHaptic('error');
    if (hasProblemCode(error, 'signInCodeInvalid')) setCode('');
  }

  function verifyCode(completeCode: string) {
    verification.mutate(
      { email, code: completeCode },
      { onSuccess: ({ token }) => storeToken(token), onError: handleFailure },
    );
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  return (
    <SignInLayout title={t('signIn.code.title')} message={t('signIn.code.message', { email })}>
      <FieldFrame error={verification.isError ? describeError(verification.error) : undefined}>
        <CodeInput value={code} hasError={verification.isError} onChange={changeCode} />
      </FieldFrame>
      <Button
        label={t('signIn.code.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isPending={verification.isPending}
        onPress={() => verifyCode(code)}
      />
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <TextButton label={t('signIn.code.changeEmail')} onPress={onChangeEmail} />
        <ResendButton email={email} onCodeSent={() => changeCode('')} />
      </View>
    </SignInLayout>
  );
}
