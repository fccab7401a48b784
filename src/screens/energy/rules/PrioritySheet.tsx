import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connection';
import { useReorderEnergyRules } from '@/api/resources/energy';
import { AppText, BottomSheet, Button, CardList, IconButton, showErrorToast } from '@/components';

import type { LoadRule } from './RuleRow';

interface Props {
  rules: LoadRule[];
  onClose: () => void;
}

export function PrioritySheet({ rules, onClose }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reorderRules = useReorderEnergyRules();
  const [orderedRules, setOrderedRules] = useState(rules);
  const ruleIds = orderedRules.map(({ id }) => id);
  const hasChanges = rules.some(({ id }, index) => id !== ruleIds[index]);

  function moveRule(rule: LoadRule, targetIndex: number) {
    const otherRules = orderedRules.filter(({ id }) => id !== rule.id);
    setOrderedRules([...otherRules.slice(0, targetIndex), rule, ...otherRules.slice(targetIndex)]);
  }

  return (
    <BottomSheet title={t('energy.order.title')} onClose={onClose} hasUnsavedChanges={hasChanges}>
      <AppText color="textMuted">{t('energy.order.explanation')}</AppText>
      <CardList>
        {orderedRules.map((rule, index) => (
          <View key={rule.id} className="flex-row items-center gap-2 py-2.5">
            <AppText variant="title" color="link" className="min-w-5">
              {index + 1}
            </AppText>
            <AppText variant="label" numberOfLines={3} className="min-w-0 flex-1">
              {rule.device.name}
            </AppText>
            <IconButton
              icon="arrow-up"
              variant="tinted"
              label={t('energy.order.moveUp', { name: rule.device.name })}
              isDisabled={index === 0}
              onPress={() => moveRule(rule, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="tinted"
              label={t('energy.order.moveDown', { name: rule.device.name })}
              isDisabled={index === orderedRules.length - 1}
              onPress={() => moveRule(rule, index + 1)}
            />
          </View>
        ))}
      </CardList>
      <Button
        label={t('common.save')}
        isPending={reorderRules.isPending}
        isDisabled={!isOnline}
        onPress={() => reorderRules.mutateAsync({ ruleIds }).then(onClose, showErrorToast)}
      />
    </BottomSheet>
  );
}
