import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TileButton } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useGoodNight } from './useGoodNight';

const LINKS = [
  { name: 'automations', icon: 'git-branch', screen: 'Automations' },
  { name: 'history', icon: 'time', screen: 'History' },
  { name: 'association', icon: 'business', screen: 'ResidentAssociation' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goodNightAction = useGoodNight();
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      <TileButton icon="moon" {...goodNightAction} className="grow" />
      {LINKS.map(({ name, icon, screen }) => (
        <TileButton
          key={name}
          icon={icon}
          label={t(`safety.shortcuts.${name}`)}
          onPress={() => navigation.navigate(screen)}
          className="grow"
        />
      ))}
    </View>
  );
}
