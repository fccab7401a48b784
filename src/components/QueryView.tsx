import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { describeError } from '@/i18n/describeError';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeletonHeights?: number[];
  /** Shows an error as a notice, for a query that fills only a part of the screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once there is data. */
export function QueryView<Data>({ query, skeletonHeights, isCompact, children }: Props<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failure =
    query.error && !query.isFetching
      ? {
          message: describeError(query.error),
          action: { label: t('common.retry'), onPress: () => query.refetch() },
        }
      : null;

  if (query.data !== undefined) {
    return (
      <>
        {failure && isOnline && (
          <Notice tone="warning" title={t('common.refreshFailed')} {...failure} />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!failure) return <Skeleton heights={skeletonHeights} />;
  if (isCompact) return <Notice tone="neutral" icon="cloud-offline" {...failure} />;
  return (
    <EmptyState icon="cloud-offline" tone="neutral" title={t('common.loadFailed')} {...failure} />
  );
}
