export const settings = {
  title: 'Settings',
  menu: {
    HomeSettings: 'Home and hub',
    Household: 'Members and contacts',
    Rooms: 'Rooms',
    Automations: 'Automations',
    ProtectionCheck: 'Protection check',
    ProtectionSettings: 'Valve test and Away',
    ResidentAssociation: 'Association',
    BuildingLink: 'Building system link',
    EnergyRules: 'Energy rules',
    Tariff: 'Tariff',
  },
  profile: {
    title: 'Profile',
    name: 'Your name',
    phone: 'Mobile number (optional)',
    phoneHint: 'You get an SMS about leaks and smoke, also when the app is closed.',
    smsUnavailable: 'SMS is unavailable on this Varde server, so the number isn’t used yet.',
    emailHint: 'You sign in with this address',
  },
  language: { title: 'Language', hint: 'Notifications, email and SMS use this language too.' },
  notifications: {
    title: 'Notifications',
    permissionDenied: 'This phone blocks Varde’s notifications, so you can miss an alarm.',
    channels: 'How Varde reaches you',
    push: 'Push notifications',
    pushStatus: {
      available: 'On, also when the app is closed',
      openAppOnly:
        'Only while the app is open. Push to a closed app is unavailable on this Varde server.',
      denied: 'Off in the phone’s settings',
    },
    email: 'Email',
    sms: 'SMS',
    addPhone: 'Add a mobile number',
    unavailable: 'Unavailable on this Varde server',
    alarmTypes: 'Tell me about',
    critical: 'Leaks and smoke',
    alwaysOn: 'Always on',
    motion: 'Motion when armed',
    frost: 'Risk of frost',
    offline: 'Hub or device offline',
    lowBattery: 'Low battery',
  },
  signOut: {
    label: 'Sign out',
    confirmation: {
      title: 'Sign out?',
      message: 'This phone stops getting alarm notifications until you sign in again.',
      confirm: 'Sign out',
    },
    unreachable: {
      title: 'Can’t reach Varde',
      message:
        'Your data can be removed from this phone now, but it may keep getting notifications. To stop those too, sign out when you’re online.',
      confirm: 'Sign out anyway',
    },
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'You leave all homes and associations and get no more alarms. Homes without a hub that you are admin of are deleted too. This can’t be undone.',
    done: 'Your account has been deleted.',
  },
  homeDetails: {
    title: 'Home details',
    timezone: 'Time zone',
    coordinates: 'Position (optional)',
    coordinatesHint:
      'Gives the exact time of sunset. Without it, Varde uses the main city of the price area.',
    latitude: 'Latitude',
    longitude: 'Longitude',
  },
  hub: {
    title: 'Hub',
    serial: 'Serial',
    firmware: 'Firmware',
    lastSeen: 'Last seen',
    missing: 'Without a hub you get no alarms and can’t control devices.',
    status: {
      online: { title: 'Hub online', message: 'Connected to Varde and your devices' },
      offline: { title: 'Hub offline', message: 'Check its power and network' },
      deviceNetworkOffline: {
        title: 'Hub can’t reach its devices',
        message: 'Try restarting the hub',
      },
      unknown: { title: 'Status unknown', message: 'Waiting for a connection' },
    },
  },
  adminTransfer: {
    label: 'Hand over the admin role',
    hint: 'The admin manages devices, rules, members and the hub. A home has one.',
    title: 'Make {{name}} the admin?',
    message: 'You become a member. Only the new admin can give the role back.',
    confirm: 'Hand over',
    done: '{{name}} is now the admin.',
    emptyTitle: 'No one to hand over to',
    emptyMessage: 'Invite someone first. They show up here once they have accepted.',
  },
  removeHub: {
    label: 'Remove hub',
    title: 'Remove the hub?',
    message:
      'Nobody gets alarms from this home any more. Your data is wiped from the hub, so a new owner can add it. It still shuts off the water and sounds the detectors on its own.',
    done: 'The hub has been removed.',
  },
  deleteHome: {
    label: 'Delete home',
    title: 'Delete this home?',
    message:
      'Its rooms, devices, rules and history are deleted for all members. This can’t be undone.',
    done: 'The home has been deleted.',
  },
};
