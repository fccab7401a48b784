import { useCreateAutomation, useUpdateAutomation } from '@/api/resources/automations';
import type { Automation } from '@/api/schema';
import { buildTrigger, type AutomationValues } from './automationForm';

/** Returns a function that updates `automation`, or creates one when it is undefined. */
export function useSaveAutomation(automation: Automation | undefined) {
  const createAutomation = useCreateAutomation();
  const updateAutomation = useUpdateAutomation();

  return function saveAutomation(values: AutomationValues) {
    const trigger = buildTrigger(values.trigger);
    if (!trigger) throw new Error('trigger.kind must be set before saving, received null');
    const definition = { ...values, trigger };
    if (!automation) return createAutomation.mutateAsync({ ...definition, enabled: true });
    // Repairing a rule that a removal disabled also enables it again.
    const enabled = automation.enabled || automation.disabledReason !== null;
    return updateAutomation.mutateAsync({ ...definition, enabled, automationId: automation.id });
  };
}
