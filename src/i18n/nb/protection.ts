import type { Translations } from '../en';

export const protection: Translations['protection'] = {
  title: 'Trygghetssjekk',
  allCovered: 'Alt er på plass',
  gapCount_one: '{{count}} ting å sjekke',
  gapCount_other: '{{count}} ting å sjekke',
  passedCount: '{{passedCount}} av {{totalCount}} punkter er i orden.',
  gaps: 'Bør ordnes',
  covered: 'I orden',
  adminOnly: 'Be administratoren om å ordne dette.',
  moreDevices: 'Og {{remainingCount}} til',
  checks: {
    hubOnline: {
      passed: 'Huben er tilkoblet',
      failed: 'Ingen hub er tilkoblet',
      advice: 'Uten den får du ingen alarmer. Sjekk at huben har strøm og nett.',
    },
    valvePresent: {
      passed: 'En ventil kan stenge vannet',
      failed: 'Ingen vannventil',
      advice: 'Varde kan varsle om en lekkasje, men ikke stoppe den.',
    },
    valveVerified: {
      passed: 'Ventilen er kontrollert',
      failed: 'Ventilen er ikke kontrollert',
      advice: 'En kort kontroll viser at vannet faktisk stopper når den stenges.',
    },
    valveTestPassed: {
      passed: 'Ventilen besto siste test',
      failed: 'Ventilen bør testes',
      advice:
        'Den er ikke testet, eller besto ikke siste test. En ventil som står i ro, kan sette seg fast.',
    },
    leakSensorPresent: {
      passed: 'Vannsensorer er på plass',
      failed: 'Ingen vannsensorer',
      advice: 'Legg en under vasken, og ved oppvaskmaskin, vaskemaskin og varmtvannsbereder.',
    },
    smokeDetectorPresent: {
      passed: 'Røykvarslere er på plass',
      failed: 'Ingen røykvarslere',
      advice: 'Koble til minst én i hver etasje, så du får røykvarsel på telefonen.',
    },
    detectorsTested: {
      passed: 'Røykvarslerne er testet siste halvår',
      failed: 'På tide å teste røykvarslerne',
      advice: 'Disse er ikke testet det siste halvåret.',
    },
    devicesReporting: {
      passed: 'Ventiler, vannsensorer og røykvarslere er tilkoblet',
      failed: 'Noen enheter svarer ikke',
      advice: 'Sjekk strøm eller batteri, og avstanden til huben.',
    },
    batteriesCharged: {
      passed: 'Ingen svake batterier',
      failed: 'Svake batterier',
      advice: 'Bytt dem snart, så enhetene fortsetter å virke.',
    },
    devicesFaultFree: {
      passed: 'Ingen feil eller sabotasje',
      failed: 'Det er meldt om feil eller sabotasje',
      advice: 'Sjekk at hver enhet er hel, lukket og sitter i festet.',
    },
    emergencyContactPresent: {
      passed: 'Du har en nødkontakt',
      failed: 'Ingen nødkontakt',
      advice: 'Legg til noen som varsles når ingen hjemme svarer på en røykalarm.',
    },
    reachableWhenAppClosed: {
      passed: 'Du varsles også når appen er lukket',
      failed: 'Du kan gå glipp av en alarm',
      advice: 'Når appen er lukket, kan du bare nås på e-post.',
    },
    notificationsAllowed: {
      passed: 'Varsler er slått på',
      failed: 'Varsler er slått av',
      advice: 'Denne telefonen sier ikke fra om lekkasje eller røyk.',
    },
  },
  fixes: {
    hubOnline: 'Se huben',
    valvePresent: 'Legg til en ventil',
    valveVerified: 'Kontroller ventilen',
    leakSensorPresent: 'Legg til en vannsensor',
    smokeDetectorPresent: 'Legg til en røykvarsler',
    emergencyContactPresent: 'Legg til en kontakt',
    reachableWhenAppClosed: 'Velg hvordan du varsles',
    notificationsAllowed: 'Åpne innstillinger',
  },
  settings: {
    title: 'Ventiltest og Borte',
    valveTest: 'Ventiltest',
    weekly: 'Test hver uke',
    weeklyHint: 'Vannet er borte et øyeblikk mens ventilen stenger og åpner igjen.',
    weekday: 'Dag',
    hour: 'Klokkeslett',
    away: 'Når du slår på Borte',
    always: 'Alltid',
    armMotion: 'Varsle om bevegelse',
    lockDoors: 'Lås dørene',
    closeValve: 'Steng vannet',
    closeValveHint: 'Stopper også en oppvask eller klesvask som går',
    lowerHeating: 'Senk varmen',
    lowerHeatingHint: 'Med {{degrees}} °C',
    comingHome:
      'Når du kommer hjem, tilbakestilles bare det «Borte» endret. Ingen dør låses opp, og vannet forblir stengt hvis det har vært en lekkasje.',
  },
};
