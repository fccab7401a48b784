import { useIsOnline } from '@/api/connection';
import { useSetProtectionSettings } from '@/api/resources/protection';
import type { ProtectionSettings } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { showErrorToast } from '@/components';
import { useServices } from '@/services/useServices';

export interface SettingControl<Value> {
  value: Value;
  onChange: (value: Value) => void;
  isPending: boolean;
  isDisabled: boolean;
}

/** Returns a function that gives the props of one setting's control. A change is saved at once. */
export function useSettingsEditor(settings: ProtectionSettings) {
  const { playHaptic } = useServices();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const { mutate: saveSettings, isPending: isSaving, variables } = useSetProtectionSettings();

  return function bindSetting<
    Group extends keyof ProtectionSettings,
    Name extends keyof ProtectionSettings[Group],
  >(group: Group, name: Name): SettingControl<ProtectionSettings[Group][Name]> {
    const value = settings[group][name];
    const isPending = isSaving && variables[group][name] !== value;
    return {
      value,
      isPending,
      // A request replaces all settings, so a concurrent one would undo the first.
      isDisabled: !isAdmin || !isOnline || (isSaving && !isPending),
      onChange(nextValue) {
        playHaptic('selection');
        saveSettings(
          { ...settings, [group]: { ...settings[group], [name]: nextValue } },
          { onError: showErrorToast },
        );
      },
    };
  };
}
