import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { getLineLimit } from '@/utils/text';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

// The basis wraps a wide control onto its own line, which it then fills, on a narrow screen.
const CONTENT_CLASS =
  '-my-3 min-h-14 shrink grow-[999] basis-[148px] flex-row items-center gap-3 py-3';

interface Props {
  icon?: IconName;
  tone?: Tone;
  isIconFilled?: boolean;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Passive content, such as a badge. Replaces the chevron. */
  trailing?: ReactNode;
  /** A button or switch, kept outside the row's own touch target. Replaces the chevron. */
  control?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Removes the vertical padding, for a row inside a `Card`. */
  isFlush?: boolean;
}

export function CardRow({
  icon,
  tone,
  isIconFilled,
  leading,
  title,
  subtitle,
  trailing,
  control,
  onPress,
  isDisabled,
  isFlush,
}: Props) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} isFilled={isIconFilled} />)}
      <View className="flex-1">
        <AppText variant="label" numberOfLines={getLineLimit(title, 3)}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={getLineLimit(subtitle)}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && !trailing && !control && <Icon name="chevron-forward" size={20} />}
    </>
  );
  return (
    <View className={`flex-row flex-wrap items-center gap-x-2 gap-y-3 ${isFlush ? '' : 'py-3'}`}>
      {onPress ? (
        <Touchable onPress={onPress} isDisabled={isDisabled} className={CONTENT_CLASS}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {!!control && <View className="grow">{control}</View>}
    </View>
  );
}
