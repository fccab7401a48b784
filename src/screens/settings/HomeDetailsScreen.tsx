import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useUpdateHome } from '@/api/resources/homes';
import type { Home } from '@/api/schema';
import { useHome } from '@/api/snapshot';
import {
  AppText,
  FormError,
  Screen,
  SectionHeader,
  SelectField,
  showToast,
  SIGNED_DECIMAL_KEYBOARD,
  TextField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { PHONE_TIMEZONE } from '@/utils/useFormatters';
import { HomeFields } from '../homes/HomeFields';

const NEARBY_TIMEZONES = [
  'Europe/Oslo',
  'Europe/Stockholm',
  'Europe/Copenhagen',
  'Europe/Helsinki',
  'Europe/London',
  'Atlantic/Reykjavik',
];

function listTimezoneOptions(homeTimezone: string) {
  return [...new Set([homeTimezone, ...NEARBY_TIMEZONES, PHONE_TIMEZONE])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
}

function createFormValues({ name, address, priceArea, timezone, coordinates }: Home) {
  return {
    name,
    address,
    priceArea,
    timezone,
    coordinates: {
      latitude: String(coordinates?.latitude ?? ''),
      longitude: String(coordinates?.longitude ?? ''),
    },
  };
}

export function HomeDetailsScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const home = useHome();
  const updateHome = useUpdateHome();
  const form = useForm({ defaultValues: createFormValues(home) });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting } = useFormSubmit(form, async ({ coordinates, ...details }) => {
    const hasCoordinates = Object.values(coordinates).some((text) => text.trim());
    await updateHome.mutateAsync({ ...details, coordinates: hasCoordinates ? coordinates : null });
    showToast(t('common.saved'));
    allowLeaving();
    closeScreen();
  });

  return (
    <Screen
      title={t('settings.homeDetails.title')}
      headerAction={{
        label: t('common.save'),
        onPress: submitForm,
        isPending: isSubmitting,
        isDisabled: !isOnline,
      }}
    >
      <FormError control={form.control} />
      <FormProvider {...form}>
        <HomeFields />
      </FormProvider>
      <SelectField
        control={form.control}
        name="timezone"
        label={t('settings.homeDetails.timezone')}
        options={listTimezoneOptions(home.timezone)}
      />
      <SectionHeader title={t('settings.homeDetails.coordinates')} />
      <AppText variant="secondary" className="-mt-2">
        {t('settings.homeDetails.coordinatesHint')}
      </AppText>
      <View className="flex-row gap-3">
        {(['latitude', 'longitude'] as const).map((axis) => (
          <View key={axis} className="flex-1">
            <TextField
              control={form.control}
              name={`coordinates.${axis}`}
              label={t(`settings.homeDetails.${axis}`)}
              unit="°"
              keyboardType={SIGNED_DECIMAL_KEYBOARD}
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}
