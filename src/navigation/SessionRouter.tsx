import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { removeInaccessibleQueries } from '@/api/queryCache';
import { useSession } from '@/api/session';
import { useAccountOverview, type AccountOverview } from '@/api/useAccountOverview';
import { settleConfirmation } from '@/components/modals/confirmation';
import { i18n } from '@/i18n';
import { AccountLoadingScreen } from '@/screens/signIn/AccountLoadingScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { WelcomeScreen } from '@/screens/signIn/WelcomeScreen';
import { useStore } from '@/utils/store';
import { selectInitialRoutes } from './initialRoute';
import { RootNavigator } from './RootNavigator';

function AccountRouter({ overview }: { overview: AccountOverview }) {
  const { user, homes, associations } = overview;
  const { getLastHomeId } = useSession();
  const queryClient = useQueryClient();

  useLayoutEffect(() => void i18n.changeLanguage(user.language), [user.language]);
  useEffect(
    () =>
      removeInaccessibleQueries(
        queryClient,
        [...homes, ...associations].map(({ id }) => id),
      ),
    [queryClient, homes, associations],
  );
  // A dialog must not outlive the session in which it was opened.
  useEffect(() => () => settleConfirmation(false), []);

  if (!user.displayName) return <WelcomeScreen user={user} />;
  return <RootNavigator initialRoutes={selectInitialRoutes(overview, getLastHomeId())} />;
}

function AccountLoader() {
  const query = useAccountOverview();
  return query.data ? (
    <AccountRouter overview={query.data} />
  ) : (
    <AccountLoadingScreen query={query} />
  );
}

export function SessionRouter() {
  return useStore(useSession().status) === 'signedIn' ? <AccountLoader /> : <SignInScreen />;
}
