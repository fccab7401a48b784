import type { Translations } from '../en';

export const homes: Translations['homes'] = {
  title: 'Hjem',
  account: 'Konto',
  yourHomes: 'Dine hjem',
  accessLost: 'Du har ikke lenger tilgang til det hjemmet.',
  empty: {
    title: 'Ingen hjem ennå',
    message:
      'Legg til huben din, eller be hjemmets administrator invitere deg. Invitasjoner vises her.',
  },
  roles: { admin: 'Administrator', member: 'Medlem' },
  status: {
    smoke: 'Røyk',
    leak: 'Vannlekkasje',
    motion: 'Bevegelse',
    noHub: 'Ingen hub',
    hubOffline: 'Huben er frakoblet',
    warning: 'Trenger tilsyn',
    unknown: 'Ukjent status',
    noAlarms: 'Ingen alarmer',
  },
  invitation: {
    title: 'Invitasjoner',
    invitedBy: '{{name}} har invitert deg',
    accept: 'Godta',
    decline: 'Avslå',
    declineTitle: 'Avslå invitasjonen?',
    declineMessage: 'Du trenger en ny invitasjon for å bli med i {{homeName}} senere.',
  },
  associations: {
    title: 'Borettslag og sameier',
    manager: 'Du er forvalter',
    create: 'Opprett boligselskap',
    createHint: 'For styrer og vaktmestere',
  },
  addHub: { title: 'Legg til hub', skip: 'Ikke nå', managerLink: 'Jeg forvalter et boligselskap' },
  serial: {
    introTitle: 'Koble til huben',
    introMessage: 'Den trenger strøm og nettverk. Serienummeret står på etiketten.',
    label: 'Hubens serienummer',
    scan: 'Skann etiketten',
    scanHint: 'Rett kameraet mot QR-koden på huben.',
  },
  fields: {
    name: 'Navn på hjemmet',
    address: 'Adresse',
    addressHint: 'Sendes til nødkontaktene dine ved røyk.',
    priceArea: 'Prisområde',
  },
  priceAreas: {
    NO1: { name: 'Øst-Norge', cities: 'Oslo, Drammen, Hamar' },
    NO2: { name: 'Sør-Norge', cities: 'Kristiansand, Stavanger, Skien' },
    NO3: { name: 'Midt-Norge', cities: 'Trondheim, Ålesund, Molde' },
    NO4: { name: 'Nord-Norge', cities: 'Tromsø, Bodø, Alta' },
    NO5: { name: 'Vest-Norge', cities: 'Bergen, Voss' },
  },
  replaceHub: {
    title: 'Bytt hub',
    hint: 'Rom, medlemmer, regler og historikk beholdes. Hver enhet kommer tilbake når den kobles til den nye huben.',
    confirmTitle: 'Bytte huben?',
    confirmMessage:
      'Åpne alarmer avsluttes. Den gamle huben kan aldri kobles til Varde igjen. Skal noen andre overta den, bruker du Fjern hub i stedet.',
    done: 'Den nye huben er tilkoblet.',
  },
};
