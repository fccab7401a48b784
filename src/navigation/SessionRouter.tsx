import { useSession } from '@/api/session';
import { useAccountOverview } from '@/api/useAccountOverview';
import { useStore } from '@/utils/store';
import { useEffect } from 'react';
import { i18n } from '@/i18n';
import { selectInitialRoute } from './initialRoute';
import { RootNavigator } from './RootNavigator';

function SignedInRouter() {
  const { getLastHomeId } = useSession();
  const { data } = useAccountOverview();
  const language = data?.user.language;
  useEffect(() => {
    if (language) void i18n.changeLanguage(language);
  }, [language]);
  return data ? <RootNavigator initialRoute={selectInitialRoute(data, getLastHomeId())} /> : null;
}

export function SessionRouter() {
  return useStore(useSession().status) === 'signedIn' ? <SignedInRouter /> : null;
}
