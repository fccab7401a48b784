import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components';
import type { BarcodeScannerProps } from '../types';

export function CameraScanner({ onScan }: BarcodeScannerProps) {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.status === 'denied') {
    return (
      <>
        <Notice tone="warning" icon="camera" message={t('common.camera.denied')} />
        {permission.canAskAgain ? (
          <Button label={t('common.camera.allow')} onPress={requestPermission} />
        ) : (
          <Button label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        )}
      </>
    );
  }

  return (
    <View className="aspect-square items-center justify-center overflow-hidden rounded-banner bg-black">
      {permission?.granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr', 'code128'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
        />
      )}
      <View className="h-3/5 w-3/5 rounded-banner border-2 border-white" />
    </View>
  );
}
