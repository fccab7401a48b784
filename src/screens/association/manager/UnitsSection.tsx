import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useManagedAssociation } from '../AssociationProvider';
import { getColumnCount, isLargeAssociation, splitIntoRows } from '../units/unitGrid';
import { UnitRow } from '../units/UnitRow';
import { UnitSheet } from '../units/UnitSheet';
import { sortUnitsBySeverity } from '../units/unitStatus';
import { useShareJoinCodeAction } from './joinCode';

const PREVIEW_ROW_COUNT = 3;

/** Every unit of a small association; of a large one, those that most need attention. */
export function UnitsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: associationId, units } = useManagedAssociation();
  const shareAction = useShareJoinCodeAction();
  const columnCount = getColumnCount(units, useWindowDimensions());
  const [openUnitId, setOpenUnitId] = useState<string | null>(null);
  const isPreview = isLargeAssociation(units);
  const visibleUnits = isPreview
    ? sortUnitsBySeverity(units).slice(0, PREVIEW_ROW_COUNT * columnCount)
    : units;

  return (
    <>
      <SectionHeader title={t('association.units.title')} action={shareAction} />
      <View className="-mb-2">
        {splitIntoRows(visibleUnits, columnCount).map(({ key, cells }) => (
          <UnitRow key={key} cells={cells} onPressUnit={setOpenUnitId} />
        ))}
      </View>
      {isPreview && (
        <Button
          variant="outline"
          label={t('association.units.showAll', { total: units.length })}
          onPress={() => navigation.navigate('AssociationUnits', { associationId })}
        />
      )}
      {openUnitId !== null && <UnitSheet unitId={openUnitId} onClose={() => setOpenUnitId(null)} />}
    </>
  );
}
