import type { en } from './en.js';

export const nb: typeof en = {
  locale: 'nb-NO',
  dateTime:
    '{{instant, datetime(day: numeric; month: long)}} kl. {{instant, datetime(timeStyle: short)}}',
  signIn: {
    title: '{{code}} er innloggingskoden din til Varde',
    body: 'Innloggingskoden din er {{code}}\n\nDen kan brukes én gang og gjelder i 10 minutter. Har du ikke bedt om den, kan du se bort fra denne e-posten.',
  },
  invitation: {
    title: '{{inviter}} har invitert deg til {{home}}',
    body: 'Logg inn i Varde-appen med {{email}} for å takke ja. Da får du alarmene fra {{home}} og kan styre enhetene der.',
  },
  managerAdded: {
    title: 'Du er nå forvalter for {{association}}',
    body: '{{inviter}} har lagt deg til som forvalter. Logg inn i Varde-appen med {{email}} for å se boligene og varsler om lekkasje og røyk.',
  },
  contactTest:
    'Test fra Varde: {{inviter}} har oppgitt deg som nødkontakt for {{home}}, {{address}}. Du får en SMS hvis ingen der svarer på en røykalarm. Du trenger ikke å gjøre noe nå.',
  alarm: {
    leak: {
      title: 'Vannlekkasje: {{home}}',
      body: '{{source}} oppdaget vann {{time}}.',
      cleared: 'Sensoren er tørr nå.',
    },
    smoke: {
      title: 'Røykalarm: {{home}}',
      body: '{{source}} oppdaget røyk {{time}}.',
      cleared: 'Røyken er borte.',
      advice: 'Få alle ut, og ring 110 hvis det brenner.',
    },
    motion: { title: 'Bevegelse: {{home}}', body: '{{source}} registrerte bevegelse {{time}}.' },
    offline: {
      title: 'Enhet frakoblet: {{home}}',
      body: '{{source}} har sluttet å svare og kan ikke beskytte hjemmet. Sjekk batteriet eller strømmen.',
    },
    lowBattery: { title: 'Lavt batteri: {{home}}', body: '{{source}} trenger snart nytt batteri.' },
    frost: {
      title: 'Fare for frost: {{home}}',
      body: '{{source}} måler under 4 °C. Skru opp varmen, så rørene ikke fryser.',
    },
    hub: {
      title: 'Huben er frakoblet: {{home}}',
      body: 'Du får ingen alarmer mens huben er frakoblet. Sjekk strøm og nettverk. Så lenge den har strøm, stenger den fortsatt vannet ved lekkasje.',
    },
    deviceNetwork: {
      title: 'Ingen kontakt med enhetene: {{home}}',
      body: 'Huben hører ikke sensorene og kan ikke stenge ventilen. Start den på nytt, og sjekk at Zigbee-adapteren står i.',
    },
    hubName: 'Huben',
    ended: '{{source}} utløste denne alarmen {{time}}, mens huben var frakoblet. Den er over nå.',
    reminderTitle: 'Ingen har svart på vannlekkasjen: {{home}}',
    valveRecoveryTitle: 'Ventilen er nå stengt: {{home}}',
    valveFailureTitle: 'Ventilen stengte ikke: {{home}}',
  },
  shutoff: {
    closing: 'Vannet stenges nå.',
    closed: 'Vannet er stengt.',
    failed: 'Vannet kan fortsatt renne. Steng hovedstoppekranen for hånd.',
    overridden: 'Vannet er satt på igjen.',
    noValve: 'Ingen ventil er koblet til. Steng hovedstoppekranen for hånd.',
  },
  escalation: {
    contact: 'Varde: Røykalarm {{time}}: {{location}}. Ingen i husstanden har svart.',
    advice: 'Prøv å få tak i dem, og ring 110 ved mistanke om brann.',
    cleared: 'Røyken er borte, men sjekk at alt er i orden.',
  },
  allClear: {
    title: 'Røykalarmen er over: {{location}}',
    cleared: 'Faren er over: Varslerne melder ikke lenger om røyk.',
    closed: 'Husstanden har avsluttet alarmen.',
    unknownTitle: 'Ingen flere meldinger om røykalarmen: {{location}}',
    unknown:
      'En bolig er meldt ut, så Varde kan ikke si fra når alarmen er over. Det kan fortsatt være røyk. Ring 110 ved mistanke om brann.',
  },
  forwarded: {
    leak: 'Vannlekkasje i {{unit}}',
    smoke: 'Røyk i {{unit}}',
    body: '{{location}}. Oppdaget {{time}}.',
  },
  buildingSmoke: {
    title: 'Røyk i bygningen',
    body: 'Det ble oppdaget røyk i en annen bolig i {{association}} {{time}}.',
  },
  waterCheck: {
    title: 'Sjekk boligen for vann',
    body: '{{association}} leter etter en lekkasje. Se etter vann i tak, på vegger og på gulv.',
  },
  deviceFailure: {
    relockFailed: {
      title: 'Døren ble ikke låst: {{home}}',
      body: '{{source}} låste seg ikke igjen. Sjekk at døren er lukket, og lås den.',
    },
    closeFailed: {
      title: 'Ventiltesten feilet: {{home}}',
      body: '{{source}} stengte ikke under testen og stopper kanskje ikke en lekkasje. Sjekk ventilen.',
    },
    openFailed: {
      title: 'Vannet kan være stengt: {{home}}',
      body: '{{source}} åpnet seg ikke igjen etter testen. Åpne den fra appen eller for hånd.',
    },
  },
};
