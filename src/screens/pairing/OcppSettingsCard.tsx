import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PairingSession } from '@/api/schema';
import { AppText, CardList, CardRow, IconButton, showErrorToast } from '@/components';
import { useServices } from '@/services/useServices';

const SETTING_NAMES = ['url', 'identity', 'password'] as const;

export function OcppSettingsCard({ settings }: { settings: NonNullable<PairingSession['ocpp']> }) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  return (
    <CardList>
      <CardRow title={t('pairing.ocpp.title')} subtitle={t('pairing.ocpp.hint')} />
      {SETTING_NAMES.map((name) => (
        <View key={name} className="flex-row items-center gap-2 py-2">
          <View className="flex-1">
            <AppText variant="caption">{t(`pairing.ocpp.${name}`)}</AppText>
            <AppText variant="label" selectable>
              {settings[name]}
            </AppText>
          </View>
          <IconButton
            icon="share-outline"
            label={t('pairing.ocpp.share', { name: t(`pairing.ocpp.${name}`) })}
            onPress={() => shareText(settings[name]).catch(showErrorToast)}
            className="-mr-2"
          />
        </View>
      ))}
    </CardList>
  );
}
