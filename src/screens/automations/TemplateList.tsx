import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList, CardRow, SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useFormatters } from '@/utils/useFormatters';
import type { HomeInventory } from './homeInventory';
import { buildSentence, joinPhrases } from './sentence';
import { buildTemplate, TEMPLATE_NAMES } from './templates';
import { TRIGGER_ICONS } from './triggerKinds';

export function TemplateList({ inventory }: { inventory: HomeInventory }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const offers = TEMPLATE_NAMES.map((template) => ({
    template,
    ...buildTemplate(template, inventory),
  })).filter(({ actions }) => actions.length > 0);
  if (offers.length === 0) return null;

  return (
    <View className="-mt-4 gap-3">
      <SectionHeader title={t('automations.templates.title')} />
      <CardList>
        {offers.map(({ template, ...definition }) => (
          <CardRow
            key={template}
            icon={TRIGGER_ICONS[definition.trigger.kind]}
            title={definition.name}
            subtitle={joinPhrases(buildSentence(definition, inventory, formatters))}
            onPress={() => navigation.navigate('AutomationEditor', { template })}
          />
        ))}
      </CardList>
    </View>
  );
}
