import { View } from 'react-native';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of a chart inside a card. */
export function ChartPlaceholder({ icon, title, message }: Props) {
  return (
    <View accessible className="min-h-[152px] items-center justify-center gap-1 px-2">
      <IconTile icon={icon} />
      <AppText variant="label" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText variant="secondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
