import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEATING_SETBACK_C, RANGES } from '@/api/constants';
import { useProtectionSettings } from '@/api/resources/protection';
import type { ProtectionSettings } from '@/api/schema';
import { useDevicesOfType, useIsAdmin } from '@/api/snapshot';
import {
  AdminOnlyNotice,
  AppText,
  Badge,
  CardList,
  CardRow,
  QueryView,
  Screen,
  SectionHeader,
  SwitchRow,
} from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { ValveTestRow } from '@/devices/valve/ValveTestRow';
import { capitalizeText } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { SchedulePicker } from './SchedulePicker';
import { useSettingsEditor } from './useSettingsEditor';

interface SectionProps {
  bindSetting: ReturnType<typeof useSettingsEditor>;
}

function ValveTestSchedule({ bindSetting }: SectionProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-3 pb-4 pt-3">
      <SchedulePicker
        {...bindSetting('valveTest', 'weekday')}
        label={t('protection.settings.weekday')}
        range={RANGES.isoWeekday}
        formatValue={(weekday) => capitalizeText(formatWeekday(weekday))}
      />
      <SchedulePicker
        {...bindSetting('valveTest', 'hour')}
        label={t('protection.settings.hour')}
        range={RANGES.hourOfDay}
        formatValue={(hour) => `${String(hour).padStart(2, '0')}:00`}
      />
    </View>
  );
}

function ValveTestCard({ bindSetting }: SectionProps) {
  const { t } = useTranslation();
  const valves = useDevicesOfType('valve');
  const weeklyTest = bindSetting('valveTest', 'enabled');
  return (
    <CardList>
      <SwitchRow {...weeklyTest} icon="calendar" title={t('protection.settings.weekly')} />
      {weeklyTest.value && <ValveTestSchedule bindSetting={bindSetting} />}
      {valves.length === 0 && (
        <CardRow icon="water" tone="warning" title={t('safety.missing.valve.title')} />
      )}
      {valves.map((valve) => (
        <View key={valve.id}>
          {valves.length > 1 && (
            <AppText variant="secondary" className="pt-3">
              {valve.name}
            </AppText>
          )}
          <ValveTestRow valve={valve} />
        </View>
      ))}
    </CardList>
  );
}

function AwayActionsCard({ bindSetting }: SectionProps) {
  const { t } = useTranslation();
  const alwaysBadge = <Badge tone="primary" label={t('protection.settings.always')} />;
  return (
    <CardList>
      <CardRow icon="walk" title={t('protection.settings.armMotion')} trailing={alwaysBadge} />
      <CardRow
        icon="lock-closed"
        title={t('protection.settings.lockDoors')}
        trailing={alwaysBadge}
      />
      <SwitchRow
        {...bindSetting('away', 'closeValve')}
        icon="water"
        title={t('protection.settings.closeValve')}
        subtitle={t('protection.settings.closeValveHint')}
      />
      <SwitchRow
        {...bindSetting('away', 'lowerHeating')}
        icon="thermometer"
        title={t('protection.settings.lowerHeating')}
        subtitle={t('protection.settings.lowerHeatingHint', { degrees: HEATING_SETBACK_C })}
      />
    </CardList>
  );
}

function SettingsEditor({ settings }: { settings: ProtectionSettings }) {
  const { t } = useTranslation();
  const bindSetting = useSettingsEditor(settings);
  return (
    <>
      <SectionHeader title={t('protection.settings.valveTest')} />
      <ValveTestCard bindSetting={bindSetting} />
      <AppText variant="secondary">{t('protection.settings.weeklyHint')}</AppText>
      <SectionHeader title={t('protection.settings.away')} />
      <AwayActionsCard bindSetting={bindSetting} />
      <AppText variant="secondary">{t('protection.settings.comingHome')}</AppText>
    </>
  );
}

export function ProtectionSettingsScreen() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useProtectionSettings();
  return (
    <Screen title={t('protection.settings.title')} isRefreshable>
      <HubNotice />
      {!isAdmin && <AdminOnlyNotice />}
      <QueryView query={query} skeletonHeights={[250, 290]}>
        {(settings) => <SettingsEditor settings={settings} />}
      </QueryView>
    </Screen>
  );
}
