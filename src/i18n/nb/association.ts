import type { Translations } from '../en';

export const association: Translations['association'] = {
  title: 'Boligselskap',
  accessLost: {
    title: 'Du forvalter ikke lenger dette boligselskapet',
    message: 'Det er slettet, eller du er fjernet som forvalter.',
    action: 'Gå til hjemmene dine',
  },
  create: {
    title: 'Nytt boligselskap',
    name: 'Navn på boligselskapet',
    nameHint: 'Beboerne ser det når de blir med. Du blir første forvalter.',
    submit: 'Opprett boligselskap',
    featuresTitle: 'Slik virker det',
    features: {
      alarms: {
        title: 'Du varsles om lekkasje og røyk',
        subtitle: 'Med bolig, rom og tid, fra alle som blir med via koden din',
      },
      sirens: {
        title: 'Røykvarslerne uler sammen',
        subtitle: 'Røyk i én bolig varsler alle de andre, så opprett ett boligselskap per bygning',
      },
      privacy: {
        title: 'Hjemmene forblir private',
        subtitle: 'Forvaltere kan verken se eller styre enheter',
      },
    },
  },
  alarmTitles: { leak: 'Lekkasje i {{name}}', smoke: 'Røyk i {{name}}' },
  banner: {
    okCount_one: '{{okCount, number}} av 1 bolig er OK',
    okCount_other: '{{okCount, number}} av {{count, number}} boliger er OK',
    offlineCount_one: '1 er frakoblet og kan ikke varsle',
    offlineCount_other: '{{count, number}} er frakoblet og kan ikke varsle',
    otherAlarms_one: 'Alarm i 1 bolig til',
    otherAlarms_other: 'Alarm i {{count, number}} boliger til',
    allOffline: 'Ingen er tilkoblet',
    outdated: 'Sist oppdatert {{time}}',
  },
  conditions: { ok: 'OK', offline: 'Frakoblet', leak: 'Lekkasje', smoke: 'Røyk' },
  conditionHints: {
    ok: 'Huben er tilkoblet og melder verken lekkasje eller røyk.',
    offline: 'Alarmer fra boligen når deg ikke før huben er tilkoblet igjen.',
    leak: 'En sensor i boligen har oppdaget vann.',
    smoke: 'En røykvarsler i boligen har oppdaget røyk.',
  },
  units: {
    title: 'Boliger',
    showAll: 'Vis alle {{total, number}} boliger',
    search: 'Finn en bolig',
    searchExample: 'For eksempel {{name}}',
    status: 'Status',
    filters: {
      all: 'Alle {{total, number}}',
      alarm: 'Alarm {{total, number}}',
      offline: 'Frakoblet {{total, number}}',
    },
    noMatch: 'Fant ingen boliger',
    clearFilter: 'Vis alle boliger',
    empty: {
      title: 'Ingen boliger ennå',
      message: 'Del koden med beboerne. Boligene vises her etter hvert som de blir med.',
    },
  },
  feed: { title: 'Alarmlogg', over: 'Over', emptyHint: 'Lekkasje og røyk vises her med en gang' },
  waterCheck: {
    open: 'Be beboere se etter vann',
    askUnit: 'Be dem se etter vann',
    title: 'Vannsjekk',
    introduction:
      'Velg boligene ved siden av, over og under lekkasjen. De som bor der, blir bedt om å se etter vann.',
    selectAll: 'Velg alle',
    selectNone: 'Nullstill',
    send_zero: 'Velg boliger',
    send_one: 'Send til 1 bolig',
    send_other: 'Send til {{count, number}} boliger',
    done_one: 'Beboerne er bedt om å se etter vann.',
    done_other: 'Beboerne i {{count, number}} boliger er bedt om å se etter vann.',
  },
  removeUnit: {
    label: 'Fjern bolig',
    title: 'Fjerne {{name}}?',
    message:
      'Boligens alarmer forsvinner fra loggen og når deg ikke lenger, og røykvarslerne der uler ikke lenger sammen med de andre. Den kan bli med igjen til du bytter koden.',
    done: '{{name}} er fjernet.',
  },
  settings: { open: 'Oppsett', title: 'Oppsett' },
  joinCode: {
    title: 'Beboerkode',
    hint: 'Beboerne skriver den inn under Boligselskap i Varde. Alle som har koden, kan bli med.',
    share: 'Del beboerkode',
    shareText:
      'Bli med i {{name}} i Varde-appen, så kan vi varsle hverandre om lekkasje og røyk. Åpne Boligselskap i appen og skriv inn koden {{code}}',
  },
  replaceJoinCode: {
    label: 'Bytt kode',
    title: 'Bytte beboerkoden?',
    message: 'Dagens kode slutter å virke. Boliger som allerede er med, blir værende.',
    done: 'Beboerkoden er byttet.',
  },
  managers: { title: 'Forvaltere', notSignedIn: 'Har ikke vært innom ennå' },
  addManager: {
    title: 'Legg til en forvalter',
    message:
      'Forvalteren får alle lekkasje- og røykalarmer fra nå av, og kan gjøre alt du kan. Det trengs ingen egen hub.',
    submit: 'Legg til forvalter',
    done: 'Forvalteren er lagt til.',
  },
  removeManager: {
    label: 'Fjern forvalter',
    title: 'Fjerne {{name}}?',
    message: 'Forvalteren mister tilgangen med en gang og får ikke flere alarmer fra boligene.',
    done: '{{name}} er ikke lenger forvalter.',
  },
  resign: {
    label: 'Gå av som forvalter',
    title: 'Gå av som forvalter?',
    message:
      'Du mister tilgangen til {{name}} og får ikke flere alarmer fra boligene. En annen forvalter kan legge deg til igjen.',
    done: 'Du forvalter ikke lenger {{name}}.',
  },
  delete: {
    label: 'Slett boligselskap',
    title: 'Slette {{name}}?',
    message:
      'Alle boligene fjernes, og røykvarslerne deres uler ikke lenger sammen. Alarmloggen slettes. Dette kan ikke angres.',
    done: '{{name}} er slettet.',
  },
  join: {
    title: 'Bli med i boligselskapet',
    introduction:
      'Forvalterne varsles om lekkasje og røyk hos deg, og du varsles om røyk hos naboene. Bare det som står nedenfor, deles.',
    codeHint: '8 bokstaver og tall, fra styret eller vaktmesteren.',
    unitName: 'Navn på boligen',
    unitNameHint: 'Det boligen kalles i bygget, for eksempel 4B eller H0402.',
    submit: 'Bli med',
    done: 'Hjemmet ditt er nå med i {{name}}.',
    full: 'Boligselskapet har nådd grensen på {{limit, number}} boliger. Snakk med forvalteren.',
  },
  residency: {
    unit: 'Din bolig: {{name}}',
    joined: 'Ble med {{date}}',
    hubOffline: {
      title: 'Huben din er ikke tilkoblet',
      message:
        'Alarmene dine når ikke boligselskapet, og røyk hos naboene utløser ikke røykvarslerne dine.',
    },
    none: {
      title: 'Ikke med i et boligselskap',
      message:
        'Hjemmets administrator kan bli med ved hjelp av en kode fra styret eller vaktmesteren.',
    },
  },
  sharing: {
    shared: 'Dette deles',
    private: 'Dette deles aldri',
    topics: {
      status: {
        title: 'Boligens navn og status',
        subtitle: 'Forvalterne ser OK, alarm eller frakoblet',
      },
      alarms: {
        title: 'Lekkasje- og røykalarmer',
        subtitle: 'Forvalterne ser rom, tidspunkt og om det er over',
      },
      sirens: {
        title: 'Varsel om røyk',
        subtitle: 'Røykvarslerne uler i alle boligene. Naboene får ikke vite hvor røyken er',
      },
      waterChecks: { title: 'Vannsjekk', subtitle: 'Forvalterne kan be deg se etter vann' },
      activity: {
        title: 'Livet hjemme',
        subtitle: 'Bevegelse, dørlås, strømforbruk, inneklima og test av røykvarslere',
      },
      people: {
        title: 'Personer og historikk',
        subtitle: 'Medlemmer, kontakter, notater og alarmer fra før du ble med',
      },
      control: { title: 'Enhetene dine', subtitle: 'Forvalterne kan verken se eller styre dem' },
    },
  },
  leave: {
    label: 'Forlat boligselskapet',
    title: 'Forlate {{name}}?',
    message:
      'Du varsles ikke lenger om røyk i andre boliger, og forvalterne får ikke alarmene dine. Du trenger beboerkoden for å bli med igjen.',
    done: 'Hjemmet ditt har forlatt {{name}}.',
  },
};
