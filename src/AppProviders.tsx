import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiProvider } from '@/api/ApiProvider';
import { loadSession, type Session } from '@/api/session';
import { OverlayHost } from '@/components/modals/OverlayHost';
import { i18n } from '@/i18n';
import type { Services } from '@/services/types';
import { ServicesContext } from '@/services/useServices';

interface Props extends PropsWithChildren {
  services: Services;
}

export function AppProviders({ services, children }: Props) {
  const [session, setSession] = useState<Session>();

  useEffect(() => {
    void loadSession(services).then(setSession);
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          {session && <ApiProvider session={session}>{children}</ApiProvider>}
          <OverlayHost />
        </ServicesContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
