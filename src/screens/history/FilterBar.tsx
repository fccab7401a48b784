import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '@/api/snapshot';
import { ChipGroup, Notice } from '@/components';
import { joinDetails } from '@/utils/text';
import type { FilterProps } from './FilterSheet';

const CATEGORIES = [
  'all',
  'water',
  'smoke',
  'door',
  'motion',
  'climate',
  'energy',
  'devices',
  'home',
] as const;

/** The category chips, and a summary of what is chosen in the filter sheet. */
export function FilterBar({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { category, kind, state, deviceId } = filter;
  const deviceName = useDevice(deviceId)?.name ?? t('history.unnamedDevice');
  const summary = joinDetails(
    deviceId && deviceName,
    kind && t(`history.filter.kinds.${kind}`),
    state && t(`alarms.states.${state}`),
  );
  return (
    <View className="-my-1 gap-2">
      <ChipGroup
        isScrollable
        label={t('history.categoriesLabel')}
        options={CATEGORIES.map((value) => ({ value, label: t(`history.categories.${value}`) }))}
        value={category ?? 'all'}
        onChange={(value) => onChange({ ...filter, category: value === 'all' ? undefined : value })}
      />
      {!!summary && (
        <Notice
          icon="funnel"
          title={summary}
          action={{ label: t('history.filter.clear'), onPress: () => onChange({ category }) }}
        />
      )}
    </View>
  );
}
