import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnitGridScreen } from './UnitGridScreen';
import { UnitSheet } from './UnitSheet';
import { useUnitFilter } from './useUnitFilter';

export function AllUnitsScreen() {
  const { t } = useTranslation();
  const filter = useUnitFilter();
  const [openUnitId, setOpenUnitId] = useState<string | null>(null);
  return (
    <>
      <UnitGridScreen
        title={t('association.units.title')}
        filter={filter}
        onPressUnit={setOpenUnitId}
      />
      {openUnitId !== null && <UnitSheet unitId={openUnitId} onClose={() => setOpenUnitId(null)} />}
    </>
  );
}
