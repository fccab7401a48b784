import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { describeError } from '@/i18n/describeError';
import { Button } from './Button';
import { Notice } from './Notice';

/** For `onEndReached`. It neither cancels a refetch nor repeats a failed request. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}

interface Props {
  query: UseInfiniteQueryResult;
}

/** The footer of a paged list. */
export function NextPageControl({ query }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = {
    onPress: () => query.fetchNextPage(),
    isPending: query.isFetchingNextPage,
    isDisabled: !isOnline,
  };
  if (!query.hasNextPage) return null;
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="warning"
        message={describeError(query.error)}
        action={{ ...action, label: t('common.retry') }}
      />
    );
  }
  return <Button {...action} label={t('history.loadOlder')} variant="outline" />;
}
