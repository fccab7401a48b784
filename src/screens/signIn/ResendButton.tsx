import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCode } from '@/api/resources/account';
import { AppText, showErrorToast, showToast, TextButton } from '@/components';
import { useLanguage } from '@/i18n';
import { getCurrentTime } from '@/utils/serverClock';
import { formatCountdown } from '@/utils/text';
import { useRemainingMs } from '@/utils/useRemainingMs';

const RESEND_DELAY_MS = 30_000;

interface Props {
  email: string;
  onCodeSent: () => void;
}

export function ResendButton({ email, onCodeSent }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestCode = useRequestSignInCode();
  const [sentAt, setSentAt] = useState(getCurrentTime);
  const remainingMs = useRemainingMs(sentAt.getTime() + RESEND_DELAY_MS);

  function restartCountdown() {
    setSentAt(getCurrentTime());
    showToast(t('signIn.code.resent'));
    onCodeSent();
  }

  if (remainingMs > 0) {
    return (
      <AppText variant="secondary">
        {t('signIn.code.resendIn', { time: formatCountdown(remainingMs) })}
      </AppText>
    );
  }
  return (
    <TextButton
      label={t('signIn.code.resend')}
      isPending={requestCode.isPending}
      onPress={() =>
        requestCode.mutate(
          { email, language },
          { onSuccess: restartCountdown, onError: showErrorToast },
        )
      }
    />
  );
}
