import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Innstillinger',
  menu: {
    HomeSettings: 'Hjem og hub',
    Household: 'Medlemmer og kontakter',
    Rooms: 'Rom',
    Automations: 'Automasjoner',
    ProtectionCheck: 'Trygghetssjekk',
    ProtectionSettings: 'Ventiltest og Borte',
    ResidentAssociation: 'Boligselskap',
    BuildingLink: 'Kobling til SD-anlegg',
    EnergyRules: 'Strømregler',
    Tariff: 'Strømavtale',
  },
  profile: {
    title: 'Profil',
    name: 'Navnet ditt',
    phone: 'Mobilnummer (valgfritt)',
    phoneHint: 'Du får SMS om lekkasje og røyk, også når appen er lukket.',
    smsUnavailable: 'SMS er utilgjengelig på denne Varde-serveren, så nummeret brukes ikke ennå.',
    emailHint: 'Du logger inn med denne adressen',
  },
  language: { title: 'Språk', hint: 'Varsler, e-post og SMS bruker også dette språket.' },
  notifications: {
    title: 'Varsler',
    permissionDenied: 'Telefonen blokkerer varsler fra Varde, så du kan gå glipp av en alarm.',
    channels: 'Slik blir du varslet',
    push: 'Pushvarsler',
    pushStatus: {
      available: 'På, også når appen er lukket',
      openAppOnly:
        'Bare mens appen er åpen. Varsler til lukket app er utilgjengelig på denne Varde-serveren.',
      denied: 'Slått av i telefonens innstillinger',
    },
    email: 'E-post',
    sms: 'SMS',
    addPhone: 'Legg til mobilnummer',
    unavailable: 'Utilgjengelig på denne Varde-serveren',
    alarmTypes: 'Varsle meg om',
    critical: 'Lekkasje og røyk',
    alwaysOn: 'Alltid på',
    motion: 'Bevegelse når alarmen er på',
    frost: 'Frostfare',
    offline: 'Frakoblet hub eller enhet',
    lowBattery: 'Lavt batteri',
  },
  signOut: {
    label: 'Logg ut',
    title: 'Logge ut?',
    message: 'Telefonen får ikke alarmvarsler før du logger inn igjen.',
    unreachable:
      'Du er logget ut. Telefonen kan få varsler til neste gang appen er åpen og på nett.',
  },
  deleteAccount: {
    label: 'Slett konto',
    title: 'Slette kontoen din?',
    message:
      'Du forlater alle hjem og boligselskaper og får ikke flere alarmer. Hjem uten hub som du er administrator for, slettes også. Dette kan ikke angres.',
    done: 'Kontoen din er slettet.',
  },
  homeDetails: {
    title: 'Om hjemmet',
    timezone: 'Tidssone',
    coordinates: 'Posisjon (valgfritt)',
    coordinatesHint:
      'Gir nøyaktig tid for solnedgang. Uten posisjon bruker Varde den største byen i prisområdet.',
    latitude: 'Breddegrad',
    longitude: 'Lengdegrad',
  },
  hub: {
    title: 'Hub',
    serial: 'Serienummer',
    firmware: 'Programvare',
    lastSeen: 'Sist sett',
    missing: 'Uten hub får du ingen alarmer og kan ikke styre enheter.',
    status: {
      online: { title: 'Huben er tilkoblet', message: 'Har kontakt med Varde og enhetene dine' },
      offline: { title: 'Huben er frakoblet', message: 'Sjekk strøm og nettverk' },
      deviceNetworkOffline: {
        title: 'Huben når ikke enhetene',
        message: 'Prøv å starte huben på nytt',
      },
      unknown: { title: 'Ukjent status', message: 'Venter på tilkobling' },
    },
  },
  adminTransfer: {
    label: 'Bytt administrator',
    hint: 'Administratoren styrer enheter, regler, medlemmer og huben. Hvert hjem har bare én administrator.',
    title: 'Gjøre {{name}} til administrator?',
    message: 'Du blir vanlig medlem. Bare den nye administratoren kan gi rollen tilbake.',
    confirm: 'Overfør rollen',
    done: '{{name}} er nå administrator.',
    emptyTitle: 'Ingen kan overta ennå',
    emptyMessage: 'Inviter noen først. De vises her når de har godtatt.',
  },
  removeHub: {
    label: 'Fjern hub',
    title: 'Fjerne huben?',
    message:
      'Ingen får lenger alarmer fra dette hjemmet. Dataene dine slettes fra huben, så en ny eier kan legge den til. Den stenger fortsatt vannet og utløser røykvarslerne på egen hånd.',
    done: 'Huben er fjernet.',
  },
  deleteHome: {
    label: 'Slett hjem',
    title: 'Slette dette hjemmet?',
    message: 'Rom, enheter, regler og historikk slettes for alle medlemmer. Dette kan ikke angres.',
    done: 'Hjemmet er slettet.',
  },
};
