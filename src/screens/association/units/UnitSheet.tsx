import { useTranslation } from 'react-i18next';
import { useRemoveUnit } from '@/api/resources/associations';
import { BottomSheet, Button, CardList, CardRow, DestructiveRow } from '@/components';
import { useManagedAssociation } from '../AssociationProvider';
import { getUnitCondition, UNIT_STYLES } from './unitStatus';
import { useWaterCheckAction } from './useWaterCheckAction';

interface Props {
  unitId: string;
  onClose: () => void;
}

export function UnitSheet({ unitId, onClose }: Props) {
  const { t } = useTranslation();
  const { id, units, isLive } = useManagedAssociation();
  const removal = useRemoveUnit(id);
  const waterCheckAction = useWaterCheckAction([unitId], onClose);
  const unit = units.find((candidate) => candidate.id === unitId);
  if (!unit) return null;

  const condition = getUnitCondition(unit);
  const { icon, tone } = UNIT_STYLES[condition];
  return (
    <BottomSheet title={unit.name} onClose={onClose}>
      <CardList>
        <CardRow
          icon={icon}
          tone={isLive ? tone : 'neutral'}
          title={t(`association.conditions.${condition}`)}
          subtitle={t(
            isLive ? `association.conditionHints.${condition}` : 'common.connection.lastKnown',
          )}
        />
      </CardList>
      <Button
        variant="outline"
        icon="water"
        label={t('association.waterCheck.askUnit')}
        {...waterCheckAction}
      />
      <DestructiveRow
        icon="trash-outline"
        texts={t('association.removeUnit', { returnObjects: true, name: unit.name })}
        isPending={removal.isPending}
        onConfirm={() => removal.mutateAsync(unitId).then(onClose)}
      />
    </BottomSheet>
  );
}
