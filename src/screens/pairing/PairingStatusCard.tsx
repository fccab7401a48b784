import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeviceType, PairingSession } from '@/api/schema';
import { AnnouncedText, AppText, Button, Card, IconTile, Spinner } from '@/components';
import { describeError } from '@/i18n/describeError';
import { CountdownRing } from './CountdownRing';

interface Status {
  type: DeviceType;
  /** Undefined until the hub has opened the inclusion window. */
  session: PairingSession | undefined;
  error: Error | null;
  remainingMs: number;
}

interface StatusContent {
  graphic: ReactNode;
  title: string;
  message: string;
  canRetry?: boolean;
}

function useStatusContent({ type, session, error, remainingMs }: Status): StatusContent {
  const { t } = useTranslation();
  const instruction = t(session?.ocpp ? 'pairing.chargerInstruction' : 'pairing.instruction');
  if (error) {
    const graphic = <IconTile icon="cloud-offline" tone="warning" size="huge" />;
    return {
      graphic,
      title: t('pairing.startFailed'),
      message: describeError(error),
      canRetry: true,
    };
  }
  if (!session) return { graphic: <Spinner />, title: t('pairing.starting'), message: instruction };
  if (remainingMs === 0) {
    const graphic = <IconTile icon="search" tone="warning" size="huge" />;
    const message = t(session.ocpp ? 'pairing.chargerNotFoundHint' : 'pairing.notFoundHint');
    return { graphic, title: t('pairing.notFound'), message, canRetry: true };
  }
  return {
    graphic: <CountdownRing remainingMs={remainingMs} durationMs={session.durationMs} />,
    title: t('pairing.searching', { target: t(`pairing.targets.${type}`) }),
    message: instruction,
  };
}

interface Props extends Status {
  onRetry: () => void;
  onCancel: () => void;
}

export function PairingStatusCard({ onRetry, onCancel, ...status }: Props) {
  const { t } = useTranslation();
  const { graphic, title, message, canRetry } = useStatusContent(status);
  return (
    <Card>
      <View className="items-center gap-2 pt-2">
        <View className="h-28 justify-center">{graphic}</View>
        <AnnouncedText variant="title" className="text-center">
          {title}
        </AnnouncedText>
        <AppText variant="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {canRetry && <Button label={t('pairing.tryAgain')} onPress={onRetry} />}
      <Button label={t('common.cancel')} variant="outline" onPress={onCancel} className="mb-1" />
    </Card>
  );
}
