import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHome } from '@/api/snapshot';
import { MenuRow, SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

const SECTIONS = [
  {
    name: 'home',
    links: [
      { route: 'HomeSettings', icon: 'home-outline' },
      { route: 'Household', icon: 'people-outline' },
      { route: 'Rooms', icon: 'grid-outline' },
      { route: 'Automations', icon: 'git-branch-outline' },
    ],
  },
  {
    name: 'safety',
    links: [
      { route: 'ProtectionCheck', icon: 'shield-checkmark-outline' },
      { route: 'ProtectionSettings', icon: 'water-outline' },
      { route: 'ResidentAssociation', icon: 'business-outline' },
      { route: 'BuildingLink', icon: 'git-network-outline' },
    ],
  },
  {
    name: 'energy',
    links: [
      { route: 'EnergyRules', icon: 'flash-outline' },
      { route: 'Tariff', icon: 'pricetag-outline' },
    ],
  },
] as const;

export function HomeMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const homeName = useHome().name;
  return SECTIONS.map(({ name, links }) => (
    <View key={name} className="border-t border-border pt-3">
      <SectionHeader
        title={name === 'home' ? homeName : t(`dashboard.tabs.${name}`)}
        className="pb-1"
      />
      {links.map(({ route, icon }) => (
        <MenuRow
          key={route}
          icon={icon}
          label={t(`settings.menu.${route}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  ));
}
