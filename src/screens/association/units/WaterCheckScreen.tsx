import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { useManagedAssociation } from '../AssociationProvider';
import { UnitGridScreen } from './UnitGridScreen';
import { useUnitFilter } from './useUnitFilter';
import { useWaterCheckAction } from './useWaterCheckAction';

/** Deselects `unitIds` if all of them are selected, and otherwise selects them. */
function toggleSelection(selectedIds: ReadonlySet<string>, unitIds: string[]): Set<string> {
  const nextIds = new Set([...selectedIds, ...unitIds]);
  if (nextIds.size === selectedIds.size) unitIds.forEach((id) => nextIds.delete(id));
  return nextIds;
}

export function WaterCheckScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { units } = useManagedAssociation();
  const filter = useUnitFilter();
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const toggleUnit = useCallback(
    (unitId: string) => setSelectedIds((ids) => toggleSelection(ids, [unitId])),
    [],
  );

  // A selected unit can leave the association before the request is sent.
  const recipientIds = units.map(({ id }) => id).filter((id) => selectedIds.has(id));
  const sendAction = useWaterCheckAction(recipientIds, closeScreen);
  const matchingIds = filter.matchingUnits.map(({ id }) => id);
  const areAllSelected = matchingIds.length > 0 && matchingIds.every((id) => selectedIds.has(id));

  return (
    <UnitGridScreen
      title={t('association.waterCheck.title')}
      headerAction={{
        label: t(`association.waterCheck.${areAllSelected ? 'selectNone' : 'selectAll'}`),
        onPress: () => setSelectedIds(toggleSelection(selectedIds, matchingIds)),
      }}
      introduction={t('association.waterCheck.introduction')}
      filter={filter}
      selectedIds={selectedIds}
      onPressUnit={toggleUnit}
      footer={
        <Button
          label={t('association.waterCheck.send', { count: recipientIds.length })}
          {...sendAction}
        />
      }
    />
  );
}
