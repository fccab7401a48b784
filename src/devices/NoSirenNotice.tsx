import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';

export function NoSirenNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="volume-mute"
      title={t('devices.smoke.noSiren')}
      message={t('devices.smoke.noSirenHint')}
    />
  );
}
