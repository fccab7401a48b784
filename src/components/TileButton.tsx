import { View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
import { Spinner } from './Spinner';
import { Touchable, type Action } from './Touchable';

interface Props extends Action {
  icon: IconName;
  isSelected?: boolean;
  className?: string;
}

/** A round tile above its label, for shortcuts and type pickers. */
export function TileButton({ icon, label, isSelected, className = '', ...controlProps }: Props) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      className={`items-center gap-1.5 ${className}`}
      {...controlProps}
    >
      {controlProps.isPending ? (
        <View
          className={`items-center justify-center rounded-full bg-tint ${isNarrow ? 'h-12 w-12' : 'h-16 w-16'}`}
        >
          <Spinner />
        </View>
      ) : (
        <IconTile icon={icon} size={isNarrow ? 'medium' : 'large'} isFilled={isSelected} />
      )}
      <AppText variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}
