import { useTranslation } from 'react-i18next';
import { useAutomations } from '@/api/resources/automations';
import { useIsAdmin } from '@/api/snapshot';
import { AdminOnlyNotice, EmptyState, ListScreen, QueryView } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import type { ScreenProps } from '@/navigation/stack';
import { AutomationCard } from './AutomationCard';
import { useHomeInventory } from './homeInventory';
import { TemplateList } from './TemplateList';

export function AutomationsScreen({ navigation }: ScreenProps<'Automations'>) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const inventory = useHomeInventory();
  const query = useAutomations();
  const automations = query.data?.items ?? [];
  const isEmpty = automations.length === 0;
  const createAction = {
    label: t('automations.new'),
    onPress: () => navigation.navigate('AutomationEditor'),
  };

  const emptyContent = (
    <>
      <EmptyState
        icon="git-branch"
        title={t('automations.empty')}
        message={t('automations.emptyMessage')}
        action={isAdmin ? createAction : undefined}
      />
      {isAdmin && <TemplateList inventory={inventory} />}
    </>
  );

  return (
    <ListScreen
      title={t('automations.title')}
      isRefreshable
      items={automations}
      getKey={({ id }) => id}
      renderItem={(automation) => <AutomationCard automation={automation} inventory={inventory} />}
      listHeader={
        <>
          <HubNotice />
          {!isAdmin && <AdminOnlyNotice />}
          <QueryView query={query} skeletonHeights={[128, 128, 128]}>
            {() => isEmpty && emptyContent}
          </QueryView>
        </>
      }
      floatingAction={isAdmin && !isEmpty ? { ...createAction, icon: 'add' } : undefined}
    />
  );
}
