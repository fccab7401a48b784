import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText, ChipGroup, EmptyState, ListScreen, TextField } from '@/components';
import type { ScreenFrameProps } from '@/components/layout/ScreenFrame';
import { useManagedAssociation } from '../AssociationProvider';
import { getColumnCount, isLargeAssociation, splitIntoRows } from './unitGrid';
import { UnitRow } from './UnitRow';
import { countUnits } from './unitStatus';
import type { UnitFilter } from './useUnitFilter';

const STATUS_FILTERS = ['all', 'alarm', 'offline'] as const;

function FilterFields({ filter: { form, status } }: { filter: UnitFilter }) {
  const { t } = useTranslation();
  const { units } = useManagedAssociation();
  const options = STATUS_FILTERS.map((value) => ({
    value,
    label: t(`association.units.filters.${value}`, {
      total: value === 'all' ? units.length : countUnits(units, value),
    }),
  }));
  return (
    <>
      <TextField
        control={form.control}
        name="searchText"
        label={t('association.units.search')}
        placeholder={t('association.units.searchExample', { name: units[0]?.name })}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      <ChipGroup
        label={t('association.units.status')}
        options={options}
        value={status}
        onChange={(value) => form.setValue('status', value)}
        isScrollable
      />
    </>
  );
}

interface Props extends ScreenFrameProps, Omit<ComponentProps<typeof UnitRow>, 'cells'> {
  filter: UnitFilter;
  introduction?: string;
}

/** A virtualised grid of the units that match `filter`. */
export function UnitGridScreen({
  filter,
  introduction,
  selectedIds,
  onPressUnit,
  ...frameProps
}: Props) {
  const { t } = useTranslation();
  const { units } = useManagedAssociation();
  const columnCount = getColumnCount(units, useWindowDimensions());
  const isFiltered = filter.matchingUnits.length < units.length;
  return (
    <ListScreen
      {...frameProps}
      isRefreshable
      items={splitIntoRows(filter.matchingUnits, columnCount)}
      getKey={({ key }) => key}
      renderItem={({ cells }) => (
        <UnitRow cells={cells} selectedIds={selectedIds} onPressUnit={onPressUnit} />
      )}
      listHeader={
        <>
          {!!introduction && <AppText color="textMuted">{introduction}</AppText>}
          {(isLargeAssociation(units) || isFiltered) && <FilterFields filter={filter} />}
        </>
      }
      emptyState={
        <EmptyState
          icon="search"
          title={t('association.units.noMatch')}
          action={{ label: t('association.units.clearFilter'), onPress: () => filter.form.reset() }}
        />
      }
    />
  );
}
