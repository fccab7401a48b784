import '@/i18n/polyfills';
import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createPhoneServices } from '@/services/phone/createPhoneServices';
import type { Services } from '@/services/types';
import { FakeBarcodeScanner } from './fakes/FakeBarcodeScanner';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { NotificationBanner } from './fakes/NotificationBanner';
import { pinAuthenticator, PinPrompt } from './fakes/PinPrompt';
import { createScriptedPushGateway, mergePushGateways } from './fakes/scriptedPushGateway';
import { recordChargerCredentials } from './panel/chargerCredentials';
import { DevPanel } from './panel/DevPanel';

const isBrowser = Platform.OS === 'web';
const { hostname, searchParams } = new URL(
  isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
);
const apiUrl = `http://${hostname}:${Number(searchParams.get('serverPort') ?? 4000)}`;
const controlUrl = `http://${hostname}:${Number(searchParams.get('controlPort') ?? 4100)}`;

const pushGateway = createScriptedPushGateway();
const notifications = createFakeNotifications(
  searchParams.get('notifications') === 'denied' ? 'denied' : 'granted',
);

const phoneServices = createPhoneServices(apiUrl);
const services: Services = {
  ...phoneServices,
  sendHttpRequest: recordChargerCredentials(phoneServices.sendHttpRequest),
  createPushGateway: (api, socket) =>
    mergePushGateways([phoneServices.createPushGateway(api, socket), pushGateway]),
  ...(isBrowser && {
    notifications,
    deviceAuthenticator: pinAuthenticator,
    BarcodeScanner: FakeBarcodeScanner,
    TimePicker: FakeTimePicker,
  }),
};

function DevApp() {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <DevPanel controlUrl={controlUrl} pushGateway={pushGateway} />
      <NotificationBanner notifications={notifications} />
      <PinPrompt />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
