import { useTranslation } from 'react-i18next';
import { CardList, CardRow } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

export function IoModulePanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CardList>
      <CardRow
        icon="git-network"
        title={t('devices.ioModule.title')}
        subtitle={t('devices.ioModule.hint')}
        onPress={() => navigation.navigate('BuildingLink')}
      />
    </CardList>
  );
}
