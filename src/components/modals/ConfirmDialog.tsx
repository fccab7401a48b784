import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { settleConfirmation, type Confirmation } from './confirmation';
import { ModalLayer } from './ModalLayer';

export function ConfirmDialog({
  title,
  message,
  items,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive,
}: Confirmation) {
  const { t } = useTranslation();
  const confirmation = { label: confirmLabel, onPress: () => settleConfirmation(true) };
  const cancellation = {
    label: cancelLabel ?? t('common.cancel'),
    onPress: () => settleConfirmation(false),
  };

  return (
    <ModalLayer onRequestClose={cancellation.onPress}>
      <View className="flex-1 items-center justify-center bg-black/50">
        <View
          testID="confirm-dialog"
          className="max-h-[85%] w-[85%] max-w-[420px] rounded-card border border-border bg-background"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-5 pt-5">
            <IconTile
              icon={icon ?? (isDestructive ? 'warning' : 'help')}
              tone={isDestructive ? 'danger' : 'primary'}
            />
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {items?.map((item, index) => (
              <AppText key={index} weight="medium" className="rounded-field bg-card px-3 py-2">
                {item}
              </AppText>
            ))}
          </ScrollView>
          <View className="gap-3 px-5 pb-5 pt-4">
            <Button {...(isDestructive ? cancellation : confirmation)} />
            {isDestructive ? (
              <Button {...confirmation} variant="danger" />
            ) : (
              <Button {...cancellation} variant="outline" />
            )}
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}
