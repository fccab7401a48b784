import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useUpdateAutomation } from '@/api/resources/automations';
import type { Automation } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { AppText, CardList, Icon, showErrorToast, SwitchRow, Touchable } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useFormatters } from '@/utils/useFormatters';
import type { HomeInventory } from './homeInventory';
import { LastRun } from './LastRun';
import { buildSentence, joinPhrases } from './sentence';
import { TRIGGER_ICONS } from './triggerKinds';

interface Props {
  automation: Automation;
  inventory: HomeInventory;
}

export function AutomationCard({ automation, inventory }: Props) {
  const { id: automationId, disabledReason } = automation;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const updateAutomation = useUpdateAutomation();

  function openEditor() {
    navigation.navigate('AutomationEditor', { automationId });
  }

  function setEnabled(enabled: boolean) {
    // A rule that lost its trigger or its actions must be repaired before it can run.
    if (disabledReason) openEditor();
    else updateAutomation.mutate({ automationId, enabled }, { onError: showErrorToast });
  }

  return (
    <View className="pb-3">
      <CardList>
        <View>
          <SwitchRow
            icon={TRIGGER_ICONS[automation.trigger.kind]}
            title={automation.name}
            value={automation.enabled}
            isPending={updateAutomation.isPending}
            isDisabled={!isOnline || !isAdmin}
            onChange={setEnabled}
            onPress={openEditor}
          />
          <Touchable onPress={openEditor} className="-mt-3 min-h-11 justify-center py-2.5">
            <AppText variant="secondary" color="text">
              {joinPhrases(buildSentence(automation, inventory, formatters))}
            </AppText>
          </Touchable>
        </View>
        {disabledReason ? (
          <View className="flex-row items-center gap-2 py-2.5">
            <Icon name="warning" size={18} color="warning" />
            <AppText variant="secondary" color="warning" className="flex-1">
              {t(`automations.disabledReasons.${disabledReason}`)}
            </AppText>
          </View>
        ) : (
          <LastRun automation={automation} className="min-h-11 justify-between py-2" />
        )}
      </CardList>
    </View>
  );
}
