import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Unit } from '@/api/schema';
import { AppText, Icon, Touchable } from '@/components';
import { TONES } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { useManagedAssociation } from '../AssociationProvider';
import { SHORT_NAME_LENGTH } from './unitGrid';
import { getUnitCondition, UNIT_STYLES } from './unitStatus';

const SELECTED_COLORS = { foreground: 'onPrimary', background: 'primary' } as const;

interface UnitTileProps {
  unit: Unit;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: (unitId: string) => void;
}

// Memoised because hundreds of tiles can be mounted, and a press changes only one.
const UnitTile = memo(function UnitTile({ unit, isSelected, onPress }: UnitTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isLive } = useManagedAssociation();
  const condition = getUnitCondition(unit);
  const conditionText = t(`association.conditions.${condition}`);
  const { icon, tone } = UNIT_STYLES[condition];
  const statusColors = TONES[condition === 'ok' && !isLive ? 'neutral' : tone];
  const { foreground, background } = isSelected ? SELECTED_COLORS : statusColors;
  const isCheckbox = isSelected !== undefined;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${unit.name}: ${conditionText}`}
      onPress={() => onPress(unit.id)}
      className="min-h-16 grow items-center justify-center gap-0.5 rounded-card py-2"
      style={{ backgroundColor: colors[background] }}
    >
      {isCheckbox && (
        <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={20} color={foreground} />
      )}
      <AppText
        variant={unit.name.length > SHORT_NAME_LENGTH ? 'secondary' : 'section'}
        weight="semibold"
        color={foreground}
        numberOfLines={3}
        className="max-w-full px-1 text-center"
      >
        {unit.name}
      </AppText>
      <View className="flex-row items-center gap-[3px]">
        <Icon name={icon} size={13} color={foreground} />
        <AppText
          variant="caption"
          weight="semibold"
          color={foreground}
          className="tracking-[-0.5px]"
        >
          {conditionText}
        </AppText>
      </View>
    </Touchable>
  );
});

interface Props {
  cells: (Unit | null)[];
  selectedIds?: ReadonlySet<string>;
  onPressUnit: (unitId: string) => void;
}

export function UnitRow({ cells, selectedIds, onPressUnit }: Props) {
  return (
    <View className="flex-row gap-2 pb-2">
      {cells.map((unit, index) => (
        <View key={unit?.id ?? index} className="flex-1">
          {unit && (
            <UnitTile unit={unit} isSelected={selectedIds?.has(unit.id)} onPress={onPressUnit} />
          )}
        </View>
      ))}
    </View>
  );
}
