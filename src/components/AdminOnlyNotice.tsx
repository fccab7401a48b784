import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function AdminOnlyNotice({ message }: { message?: string }) {
  const { t } = useTranslation();
  return <Notice tone="neutral" icon="key" message={message ?? t('common.adminOnly')} />;
}
