import '@/i18n/polyfills';
import '@/theme/global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createPhoneServices } from '@/services/phone/createPhoneServices';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');

const services = createPhoneServices(apiUrl);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
