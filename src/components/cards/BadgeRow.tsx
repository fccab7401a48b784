import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  badge?: ComponentProps<typeof Badge>;
  footnote?: string;
  onPress?: () => void;
}

/** A card row whose badge moves below the text when both do not fit on one line. */
export function BadgeRow({ icon, tone, title, subtitle, badge, footnote, onPress }: Props) {
  const row = (
    <View accessible={!onPress} className="flex-row items-center gap-3 py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-[124px]">
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        {badge && <Badge {...badge} />}
        {!!footnote && (
          <AppText variant="secondary" color="text" className="basis-full">
            {footnote}
          </AppText>
        )}
      </View>
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
