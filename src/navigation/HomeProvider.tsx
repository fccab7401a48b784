import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { hasProblemCode } from '@/api/errors';
import { getHomeKey } from '@/api/queryKeys';
import { createSnapshotRetry, HomeIdContext, useSnapshotOptions } from '@/api/snapshot';
import { QueryView, Screen, showToast } from '@/components';
import { TimezoneContext } from '@/utils/useFormatters';
import { useHomeNavigation } from './useHomeNavigation';

interface Props extends PropsWithChildren {
  homeId: string;
}

function LostAccessRedirect({ homeId }: Props) {
  const { t } = useTranslation();
  const { resetToHomeList } = useHomeNavigation();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    showToast(t('homes.accessLost'), 'primary');
    if (navigation.canGoBack()) navigation.goBack();
    else resetToHomeList();
  }, [isFocused, navigation, resetToHomeList, t]);

  // On unmount, because an observed query would be fetched again.
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: getHomeKey(homeId) }),
    [queryClient, homeId],
  );

  return null;
}

/** Loads the home's snapshot, so that the selector hooks below it always have data. */
export function HomeProvider({ homeId, children }: Props) {
  const { t } = useTranslation();
  const { resetToHomeList } = useHomeNavigation();
  const isOnline = useIsOnline();
  const timezoneQuery = useQuery({
    ...useSnapshotOptions(homeId),
    select: ({ home }) => home.timezone,
    refetchInterval: createSnapshotRetry(isOnline),
  });

  if (hasProblemCode(timezoneQuery.error, 'notFound'))
    return <LostAccessRedirect homeId={homeId} />;
  if (timezoneQuery.data === undefined) {
    return (
      <Screen title="Varde" headerAction={{ label: t('homes.title'), onPress: resetToHomeList }}>
        <QueryView query={timezoneQuery} skeletonHeights={[116, 222, 138]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <HomeIdContext value={homeId}>
      <TimezoneContext value={timezoneQuery.data}>{children}</TimezoneContext>
    </HomeIdContext>
  );
}
