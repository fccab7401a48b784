import Constants from 'expo-constants';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignedInUser } from '@/api/resources/account';
import { AppText, CardList, CardRow, MenuRow, Screen } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useNotificationPermission } from '@/services/useNotificationPermission';
import { DeleteAccountRow } from './DeleteAccountRow';
import { HomeMenu } from './HomeMenu';
import { LanguageRow } from './LanguageRow';
import { useSignOutAction } from './useSignOutAction';

/** The settings that need no home. */
export function AccountSettingsScreen({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const isPermissionDenied = useNotificationPermission() === 'denied';
  const signOutAction = useSignOutAction();
  return (
    <Screen title={t('settings.title')}>
      <CardList>
        <CardRow
          icon="person"
          isIconFilled
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </CardList>
      <View>
        <MenuRow
          icon="notifications-outline"
          label={t('settings.notifications.title')}
          value={isPermissionDenied ? t('common.off') : undefined}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
      </View>
      {children}
      <View className="border-t border-border pt-3">
        <MenuRow icon="log-out-outline" {...signOutAction} />
        <DeleteAccountRow />
      </View>
      <AppText variant="caption" className="text-center">
        Varde {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

export function SettingsScreen() {
  return (
    <AccountSettingsScreen>
      <HomeMenu />
    </AccountSettingsScreen>
  );
}
