import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '@/api/snapshot';
import { EmptyState } from '@/components';

export function AdminGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  if (isAdmin) return children;
  return <EmptyState icon="key" tone="neutral" title={t('pairing.adminOnly')} />;
}
