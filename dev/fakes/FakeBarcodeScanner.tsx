import type { BarcodeScannerProps } from '@/services/types';
import { PromptForm } from './PromptForm';

export function FakeBarcodeScanner({ onScan }: BarcodeScannerProps) {
  return (
    <PromptForm
      label="Barcode content"
      hint="Type what the camera would read."
      pattern={/\S/}
      onSubmit={onScan}
    />
  );
}
