import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateDevice } from '@/api/resources/devices';
import type { DeviceType } from '@/api/schema';
import { useCanControl } from '@/api/snapshot';
import {
  Button,
  CardList,
  CardRow,
  ChipGroup,
  FieldFrame,
  FormError,
  Screen,
  SelectField,
  showToast,
  TextField,
  useDiscardGuard,
  useFormSubmit,
} from '@/components';
import { getDeviceIcon, getDeviceTypeLabel } from '@/devices/deviceTypes';
import { HubNotice } from '@/devices/HubNotice';
import { NoSirenNotice } from '@/devices/NoSirenNotice';
import type { ScreenProps } from '@/navigation/stack';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { NewRoomButton } from '../rooms/NewRoomButton';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { getProductName } from './candidateText';

interface DeviceValues {
  type: DeviceType;
  name: string;
  roomId: string | null;
}

function RoomField({ control }: { control: Control<DeviceValues> }) {
  const { t } = useTranslation();
  const options = useRoomOptions();
  const { field, fieldState } = useController({ control, name: 'roomId' });
  const label = t('devices.detail.room');
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
      <NewRoomButton onCreated={field.onChange} />
    </FieldFrame>
  );
}

function createTypeOption(type: DeviceType) {
  return { value: type, label: getDeviceTypeLabel(type), icon: getDeviceIcon(type) };
}

export function AddDeviceScreen({ route, navigation }: ScreenProps<'AddDevice'>) {
  const { offer } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const canControl = useCanControl();
  const createDevice = useCreateDevice();
  const form = useForm<DeviceValues>({
    defaultValues: { type: offer.type, name: '', roomId: null },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const typeOptions = offer.supportedTypes.map(createTypeOption);
  const defaultName = getDeviceTypeLabel(type);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const { submitForm, isSubmitting } = useFormSubmit(form, async (values) => {
    const name = values.name.trim() || defaultName;
    const device = await createDevice.mutateAsync({
      ...values,
      name,
      externalId: offer.externalId,
    });
    allowLeaving();
    showToast(t('pairing.added', { name: device.name }));
    // `replace` would close an alarm that has opened meanwhile.
    const startsCheck = device.type === 'valve' && navigation.isFocused();
    if (startsCheck) navigation.replace('ValveCheck', { deviceId: device.id });
    else closeScreen();
  });

  return (
    <Screen
      title={t('pairing.addTitle')}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('pairing.add')}
            isPending={isSubmitting}
            isDisabled={!canControl}
            onPress={submitForm}
          />
        </>
      }
    >
      <HubNotice />
      <CardList>
        <CardRow
          icon={getDeviceIcon(type)}
          isIconFilled
          title={t('pairing.found')}
          subtitle={getProductName(offer)}
        />
      </CardList>
      {type === 'smoke' && !offer.capabilities.hasSiren && <NoSirenNotice />}
      {typeOptions.length > 1 && (
        <SelectField
          control={control}
          name="type"
          label={t('pairing.useAs')}
          options={typeOptions}
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t('devices.detail.name')}
        placeholder={defaultName}
        returnKeyType="done"
      />
      <RoomField control={control} />
    </Screen>
  );
}
