import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignedInUser } from '@/api/resources/account';
import { useHome, useHomeSnapshot } from '@/api/snapshot';
import { AppText, Icon, IconTile, Touchable, useIsNarrowScreen } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters } from '@/utils/useFormatters';

function getDayPeriod(hour: number) {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function Greeting() {
  const { t } = useTranslation();
  const hour = useFormatters().getZonedDate(useCurrentTime()).getHours();
  const firstName = useSignedInUser().displayName.split(' ')[0];
  return (
    <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {t(`dashboard.greeting.${getDayPeriod(hour)}`, { name: firstName })}
    </AppText>
  );
}

function HistoryButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openAlarmCount = useHomeSnapshot(({ openAlarms }) => openAlarms.length);
  return (
    <Touchable
      aria-label={
        openAlarmCount > 0
          ? t('dashboard.historyWithAlarms', { count: openAlarmCount })
          : t('dashboard.history')
      }
      onPress={() => navigation.navigate('History')}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name="notifications" size={25} />
      {openAlarmCount > 0 && (
        <View className="absolute right-2 top-2 h-3.5 w-3.5 rounded-full border-2 border-header bg-danger" />
      )}
    </Touchable>
  );
}

export function DashboardHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const { name } = useHome();
  return (
    <View
      className="flex-row items-center gap-1.5 bg-header pb-1.5 pl-5 pr-3.5"
      style={{ paddingTop: insets.top + 10 }}
    >
      <Touchable
        aria-label={t('dashboard.switchHome', { name })}
        onPress={() => navigation.navigate('HomeList')}
        className="flex-1 flex-row items-center gap-3"
      >
        {!isNarrow && <IconTile icon="home" size="small" isFilled />}
        <View className="flex-1">
          <Greeting />
          <View className="flex-row items-center gap-1">
            <AppText
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink"
            >
              {name}
            </AppText>
            <Icon name="chevron-down" size={18} />
          </View>
        </View>
      </Touchable>
      <HistoryButton />
      <Touchable
        aria-label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="person-circle" size={31} />
      </Touchable>
    </View>
  );
}
