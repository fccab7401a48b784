import { Fragment, type PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components';
import { useFormatters } from '@/utils/useFormatters';
import { buildTrigger, type AutomationFieldProps } from './automationForm';
import { useHomeInventory } from './homeInventory';
import type { Phrase } from './phrases';
import { buildSentence } from './sentence';
import { TrialRun } from './TrialRun';

function Sentence({ phrases }: { phrases: Phrase[] }) {
  return (
    <View className="mt-2 rounded-card bg-tint p-4">
      <AppText>
        {phrases.map(({ before, subject, after }, index) => (
          <Fragment key={index}>
            {before}
            <AppText weight="semibold">{subject}</AppText>
            {after}
          </Fragment>
        ))}
      </AppText>
    </View>
  );
}

/** The form's values as one sentence, then `children`, then "Try now". */
export function AutomationPreview({
  control,
  isReadOnly,
  children,
}: PropsWithChildren<AutomationFieldProps>) {
  const formatters = useFormatters();
  const inventory = useHomeInventory();
  const trigger = buildTrigger(useWatch({ control, name: 'trigger' }));
  const actions = useWatch({ control, name: 'actions' });
  if (actions.length === 0) return children;
  return (
    <>
      {trigger && <Sentence phrases={buildSentence({ trigger, actions }, inventory, formatters)} />}
      {children}
      {/* The key discards a result once the actions change. */}
      {!isReadOnly && <TrialRun key={JSON.stringify(actions)} actions={actions} />}
    </>
  );
}
