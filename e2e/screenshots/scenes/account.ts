import { buildHomeSummary, buildInvitation, buildProblem } from '@test/fixtures';
import { HUB_OFFLINE_HOME, LONG_NAMES_HOME } from '../data/home';
import {
  createAccessScenes,
  createRequestScenes,
  EMPTY_LIST,
  type Scenes,
  type Step,
} from '../scene';

const CODE: Step[] = [
  { fillField: 'signIn.email.label', text: 'ingrid@example.com' },
  'signIn.email.submit',
];
const HOME_SETTINGS: Step[] = ['settings.title', 'settings.menu.HomeSettings'];
const NOTIFICATIONS: Step[] = ['settings.title', 'settings.notifications.title'];

export const ACCOUNT_SCENES: Scenes = {
  'sign-in': { isSignedOut: true },
  'sign-in-code': {
    isSignedOut: true,
    steps: [...CODE, { fillField: 'signIn.code.label', text: '481' }],
  },
  'sign-in-code-invalid': {
    isSignedOut: true,
    steps: [...CODE, { fillField: 'signIn.code.label', text: '481516' }],
    api: { verifySignInCode: buildProblem('signInCodeInvalid') },
  },
  'sign-in-welcome': { user: { displayName: '', phone: null } },
  ...createRequestScenes('launch', ['getCurrentUser'], {}),

  homes: {
    api: {
      listHomes: {
        items: [
          buildHomeSummary(),
          buildHomeSummary({
            ...LONG_NAMES_HOME.home,
            ...HUB_OFFLINE_HOME,
            id: 'home-2',
            role: 'member',
          }),
        ],
      },
      listInvitations: { items: [buildInvitation()] },
    },
  },
  'homes-offline': { steps: ['dashboard.switchHome'], isOffline: true },
  'homes-empty': { steps: ['homes.addHub.skip'], api: { listHomes: EMPTY_LIST } },
  'homes-account': { steps: ['dashboard.switchHome', 'homes.account'] },
  'add-hub': { api: { listHomes: EMPTY_LIST } },
  'add-hub-unreachable': {
    steps: [
      { fillField: 'homes.serial.label', text: 'VRD-7K3M-9QXT-2HFA' },
      { fillField: 'homes.fields.name', text: 'Solbakken 4B' },
      { fillField: 'homes.fields.address', text: 'Solbakken 4B, 0587 Oslo' },
      'homes.addHub.title',
    ],
    api: { listHomes: EMPTY_LIST, createHome: buildProblem('hubNotReachable') },
  },
  'add-hub-area-sheet': { steps: ['homes.fields.priceArea'], api: { listHomes: EMPTY_LIST } },

  ...createAccessScenes('settings', { steps: ['settings.title'] }),
  'settings-profile': { steps: ['settings.title', { pressText: 'Ingrid Berg' }] },
  'settings-notifications': { steps: NOTIFICATIONS },
  'settings-notifications-unavailable': {
    steps: NOTIFICATIONS,
    areNotificationsDenied: true,
    api: { getNotificationChannels: { push: false, sms: false, alarmCentre: false } },
  },
  'settings-language-sheet': { steps: ['settings.title', 'settings.language.title'] },
  'settings-delete-dialog': { steps: ['settings.title', 'settings.deleteAccount.label'] },
  ...createAccessScenes('home-settings', { steps: HOME_SETTINGS }),
  'home-settings-hub-offline': { steps: HOME_SETTINGS, snapshot: HUB_OFFLINE_HOME },
  'home-settings-no-hub': { steps: HOME_SETTINGS, snapshot: { hub: null } },
  'home-settings-details': { steps: [...HOME_SETTINGS, { pressText: 'Solbakken 4B' }] },
  'home-settings-replace-hub': { steps: [...HOME_SETTINGS, 'homes.replaceHub.title'] },
  'home-settings-admin-sheet': { steps: [...HOME_SETTINGS, 'settings.adminTransfer.label'] },
  'home-settings-remove-dialog': { steps: [...HOME_SETTINGS, 'settings.removeHub.label'] },
};
