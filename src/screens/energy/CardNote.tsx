import { View } from 'react-native';

import { AppText, Icon } from '@/components';

interface Props {
  text: string;
  isWarning?: boolean;
  className?: string;
}

export function CardNote({ text, isWarning, className = '' }: Props) {
  const color = isWarning ? 'warning' : 'textMuted';
  return (
    <View className={`flex-row gap-2 ${className}`}>
      <Icon name={isWarning ? 'warning' : 'information-circle-outline'} size={17} color={color} />
      <AppText variant="secondary" color={color} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
