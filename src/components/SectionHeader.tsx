import { View } from 'react-native';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import type { Action } from './Touchable';

interface Props {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionHeader({ title, action, className = '' }: Props) {
  return (
    <View className={`flex-row items-center gap-3 pt-1.5 ${className}`}>
      <AppText variant="section" role="heading" className="flex-1">
        {title}
      </AppText>
      {action && <TextButton {...action} className="-my-2.5" />}
    </View>
  );
}
