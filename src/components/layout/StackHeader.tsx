import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFirstScreen } from '@/navigation/useIsFirstScreen';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';
import type { Action } from '../Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface Props {
  title: string;
  action?: Action;
}

export function StackHeader({ title, action }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const hasBackButton = !useIsFirstScreen();
  return (
    <View className="border-b border-border bg-header" style={{ paddingTop: insets.top }}>
      <View className="min-h-[58px] flex-row items-center px-5">
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={navigation.goBack}
            className="-ml-2.5 mr-0.5"
          />
        )}
        <AppText
          variant={isNarrow ? 'section' : 'title'}
          role="heading"
          numberOfLines={2}
          className="flex-1 py-1"
        >
          {title}
        </AppText>
        {action && <TextButton {...action} isLarge className="ml-3" />}
      </View>
    </View>
  );
}
