import type { Translations } from '../en';

export const alarms: Translations['alarms'] = {
  screenTitle: 'Alarm',
  titles: {
    leak: 'Vannlekkasje',
    smoke: 'Røykalarm',
    motion: 'Bevegelse oppdaget',
    frost: 'Fare for frost',
    lowBattery: 'Lavt batteri',
    hub: 'Hub frakoblet',
    deviceNetwork: 'Enheter frakoblet',
    unavailable: 'Enhet frakoblet',
    leftNetwork: 'Enhet frakoblet',
    unresponsive: 'Enhet frakoblet',
  },
  states: { active: 'Aktiv', silenced: 'Dempet', acknowledged: 'Bekreftet', resolved: 'Avsluttet' },
  advice: {
    smoke: 'Brenner det? Få alle ut og ring\u00a0110.',
    motion: 'Mistenker du innbrudd, bør du bli ute og ringe politiet på 112.',
    frost:
      'Det er under {{frostThreshold}} °C i rommet. Skru opp varmen og lukk vinduene før rørene fryser.',
    lowBattery: 'Bytt batteriet snart, så enheten fortsetter å virke.',
    hub: 'Sjekk at huben har strøm og nett. Du får ingen alarmer før den er tilkoblet igjen.',
    deviceNetwork:
      'Huben får ikke kontakt med noen av enhetene, og kan ikke reagere på vann eller røyk. Prøv å starte den på nytt.',
    unavailable:
      'Huben får ikke kontakt med enheten. Sjekk strøm eller batteri, og avstanden til huben.',
    leftNetwork:
      'Enheten har falt ut av hubens nettverk. Koble den til på nytt, så den kan passe på hjemmet.',
    unresponsive: 'Enheten har ikke meldt seg på over et døgn. Sjekk batteriet.',
  },
  causes: {
    leak: {
      present: 'Sensoren er fortsatt våt',
      unknown: 'Sensoren var våt ved siste melding',
      cleared: 'Sensoren er tørr igjen',
      hint: 'Kan avsluttes når sensoren er tørr.',
    },
    smoke: {
      present: 'Det er fortsatt røyk',
      unknown: 'Det var røyk ved siste melding',
      cleared: 'Røyken er borte',
      hint: 'Kan avsluttes når røyken er borte.',
    },
    motion: {
      present: 'Det er fortsatt bevegelse',
      unknown: 'Det var bevegelse ved siste melding',
      cleared: 'Bevegelsen har stoppet',
      hint: 'Avslutt alarmen når du vet hva det var.',
    },
    frost: {
      present: 'Rommet er fortsatt kaldt',
      unknown: 'Rommet var kaldt ved siste melding',
      cleared: 'Rommet er blitt varmere',
      hint: 'Avsluttes av seg selv når rommet blir varmere.',
    },
    lowBattery: {
      present: 'Batteriet er fortsatt lavt',
      unknown: 'Batteriet var lavt ved siste melding',
      cleared: 'Batteriet er i orden igjen',
      hint: 'Avsluttes av seg selv når batteriet er byttet.',
    },
    offline: {
      present: 'Fortsatt ingen kontakt',
      unknown: 'Ingen kontakt ved siste sjekk',
      cleared: 'Tilkoblet igjen',
      hint: 'Avsluttes av seg selv når kontakten er tilbake.',
    },
  },
  shutoff: {
    closing: 'Stenger vannet …',
    closed: 'Vannet ble stengt',
    failed: 'Ventilen stengte ikke',
    overridden: 'Vannet ble åpnet igjen',
    noValve: 'Ingen ventil kan stenge vannet',
    unconfirmed: 'Stengingen er ikke bekreftet',
    closeByHand: 'Steng hovedstoppekranen for hånd nå.',
  },
  audiences: {
    member: 'Husstanden',
    manager: 'Forvalteren',
    neighbour: 'Naboene',
    contact: 'Nødkontakt',
    alarmCentre: 'Alarmsentralen',
  },
  deliveries: {
    loadFailed: 'Kunne ikke hente hvem som er varslet.',
    accepted: '{{recipient}} er varslet',
    pending: '{{recipient}} er ikke nådd ennå',
    failed: '{{recipient}} ble ikke nådd',
    unavailable: '{{recipient}} kan ikke varsles',
  },
  timeline: {
    now: 'nå',
    repeated: 'Utløst på nytt',
    firstRaised: 'Første gang: {{time}}',
    silenced: 'Lyden ble slått av',
    silenceLimit: 'Den starter igjen etter {{minutes}} minutter hvis røyken ikke forsvinner.',
    acknowledgedBy: 'Bekreftet av {{name}}',
    resolvedBy: 'Avsluttet av {{name}}',
    sourceRemoved: 'Enheten eller huben ble fjernet.',
    note: '«{{note}}»',
  },
  escalation: {
    next: '{{recipient}} varsles snart',
    hint: 'Bekreft hvis du tar hånd om dette.',
    nobody: 'Varde har ingen nødkontakt eller alarmsentral å varsle. Ring etter hjelp selv.',
  },
  acknowledge: 'Bekreft',
  silence: 'Demp',
  silencedNeighboursOnly:
    'Sirenene hos naboene har stoppet. Vi får ikke kontakt med huben din, så dine egne røykvarslere må du dempe for hånd.',
  otherAlarm: 'Pågår også: {{alarm}}',
  resolve: {
    action: 'Avslutt',
    title: 'Avslutt alarmen',
    noteLabel: 'Notat (valgfritt)',
    notePlaceholder: 'Hva skjedde, og hva gjorde du?',
    noteHint: 'Bare husstanden kan se notatet.',
    valveStaysClosed: 'Vannet kommer ikke tilbake av seg selv. Du åpner ventilen etterpå.',
    confirm: 'Avslutt alarm',
    waterIsOff: 'Vannet er fortsatt stengt. Åpne ventilen når du er klar.',
  },
  call: {
    fireService: 'Ring 110',
    contact: 'Ring nødkontakt',
    title: 'Hvem vil du ringe?',
    failed: 'Anropet kunne ikke startes. Ring {{phoneNumber}} selv.',
    empty: 'Ingen nødkontakter ennå',
    emptyMember: 'Administratoren kan legge dem til.',
    add: 'Legg til en kontakt',
  },
  removal: {
    stuck:
      'Har du sjekket at alt er i orden? Sensoren kan ha hengt seg opp. Fjerner du den, avsluttes alarmen.',
    unresponsive:
      'Enheten har sluttet å melde seg. Er den ødelagt eller borte, kan du fjerne den for å avslutte alarmen.',
    action: 'Fjern enheten',
    adminOnly: 'Be administratoren om å fjerne den.',
  },
  building: {
    title: 'Røyk i bygningen',
    ended: 'Alarmen i bygningen er over',
    unconfirmed: 'Varde vet ikke akkurat nå om det er over.',
    endedAdvice:
      'Varde sender ikke lenger alarmen videre. Ser eller lukter du fortsatt røyk, må du gå ut og ringe 110.',
    detected: 'Røyk oppdaget i en annen bolig',
    steps: {
      leave: 'Få alle ut, og lukk dørene etter dere.',
      stairs: 'Ikke bruk heisen. Er det røyk i trappen, blir du inne med døren lukket.',
      call: 'Ring 110 hvis du ser flammer eller røyk.',
    },
    silenceHint: '«Demp» stopper bare sirenene hjemme hos deg.',
  },
};
