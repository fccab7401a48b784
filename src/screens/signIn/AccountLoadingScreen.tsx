import type { useAccountOverview } from '@/api/useAccountOverview';
import { QueryView, TextButton } from '@/components';
import { useSignOutAction } from '../settings/useSignOutAction';
import { SignInLayout } from './SignInLayout';

interface Props {
  query: ReturnType<typeof useAccountOverview>;
}

export function AccountLoadingScreen({ query }: Props) {
  const signOutAction = useSignOutAction();
  return (
    <SignInLayout>
      <QueryView query={query}>{() => null}</QueryView>
      {query.error && <TextButton {...signOutAction} />}
    </SignInLayout>
  );
}
