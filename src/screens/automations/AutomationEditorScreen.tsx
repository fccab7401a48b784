import { useTranslation } from 'react-i18next';
import { useAutomations } from '@/api/resources/automations';
import { EmptyState, QueryView, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { AutomationEditor } from './AutomationEditor';
import { useHomeInventory } from './homeInventory';
import { buildTemplate } from './templates';

function SavedAutomation({ automationId }: { automationId: string }) {
  const { t } = useTranslation();
  const query = useAutomations();
  const automation = query.data?.items.find(({ id }) => id === automationId);
  if (automation) return <AutomationEditor automation={automation} />;
  return (
    <Screen title={t('automations.view')}>
      <QueryView query={query}>
        {() => <EmptyState icon="git-branch" tone="neutral" title={t('automations.deleted')} />}
      </QueryView>
    </Screen>
  );
}

export function AutomationEditorScreen({ route }: ScreenProps<'AutomationEditor'>) {
  const { automationId, template } = route.params ?? {};
  const inventory = useHomeInventory();
  if (automationId) return <SavedAutomation automationId={automationId} />;
  return <AutomationEditor template={template && buildTemplate(template, inventory)} />;
}
