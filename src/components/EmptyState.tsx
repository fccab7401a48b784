import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './Touchable';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action, children }: Props) {
  return (
    <View className="items-center gap-2 px-3 py-10">
      <IconTile icon={icon} tone={tone} size="huge" />
      <AppText variant="title" role="heading" className="mt-3 text-center">
        {title}
      </AppText>
      {!!message && (
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} className="mt-3 min-w-48" />}
      {children}
    </View>
  );
}
