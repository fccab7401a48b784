import { exportWebApp } from '../../dev/stack/webApp';

export default function runGlobalSetup(): Promise<void> {
  return exportWebApp();
}
