import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText, BottomSheet, Button, Card, CardRow, TextField } from '@/components';
import { useServices } from '@/services/useServices';

/** The refusals that a different serial would fix. */
export const SERIAL_ERROR_MAPPING = {
  fieldByProblemCode: { serialUnknown: 'serial', hubAlreadyClaimed: 'serial' },
} as const;

export function SerialField() {
  const { t } = useTranslation();
  const { BarcodeScanner, playHaptic } = useServices();
  const { control, setValue } = useFormContext<{ serial: string }>();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  function acceptScan(serial: string) {
    setIsScannerOpen(false);
    playHaptic('success');
    setValue('serial', serial, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Card>
        <CardRow
          icon="hardware-chip"
          title={t('homes.serial.introTitle')}
          subtitle={t('homes.serial.introMessage')}
          isFlush
        />
        <Button
          variant="outline"
          icon="qr-code"
          label={t('homes.serial.scan')}
          onPress={openScanner}
        />
      </Card>
      <TextField
        control={control}
        name="serial"
        label={t('homes.serial.label')}
        placeholder="VRD-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isScannerOpen && (
        <BottomSheet title={t('homes.serial.scan')} onClose={() => setIsScannerOpen(false)}>
          <AppText color="textMuted">{t('homes.serial.scanHint')}</AppText>
          <BarcodeScanner onScan={acceptScan} />
        </BottomSheet>
      )}
    </>
  );
}
