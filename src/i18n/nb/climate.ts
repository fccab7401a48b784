import type { Translations } from '../en';

export const climate: Translations['climate'] = {
  rooms: 'Rom',
  metrics: { tempC: 'Temperatur', co2: 'CO₂ ppm', humidity: 'Fuktighet' },
  banner: {
    title: 'Inneklima',
    indoors: '{{temperature}} inne',
    frostRisk: '{{names}} er utsatt for frost.',
    poorAir: '{{names}} har dårlig luft.',
    veryHumid: '{{names}} har svært fuktig luft.',
    stuffy: '{{names}} trenger frisk luft.',
    humid: '{{names}} har fuktig luft.',
    dry: '{{names}} har tørr luft.',
    offline: 'Ingen nye målinger fra {{names}}.',
    fresh: 'Luften er frisk.',
    noCo2: 'Med en CO₂-sensor ser du også hvor frisk luften er.',
    outdated: 'Dette er de siste kjente målingene. De kan ha endret seg.',
    ventilation: 'Ventilasjon på trinn {{level}} siden {{time}}.',
    ventilationOff: 'Ventilasjonen er av.',
  },
  conditions: {
    frostRisk: {
      label: 'Frostfare',
      advice: 'Rørene kan fryse. Skru opp varmen og lukk vinduene.',
    },
    poorAir: { label: 'Dårlig luft', advice: 'CO₂-nivået er svært høyt. Åpne et vindu nå.' },
    veryHumid: {
      label: 'Svært fuktig',
      advice: 'Det kan bli mugg hvis dette varer. Luft godt ut.',
    },
    stuffy: {
      label: 'Tung luft',
      advice: 'CO₂-nivået er høyt. Åpne et vindu eller øk ventilasjonen.',
    },
    humid: {
      label: 'Fuktig',
      advice: 'Vanlig etter dusj eller matlaging. Luft ut hvis det varer.',
    },
    dry: {
      label: 'Tørr luft',
      advice: 'Vanlig når det er kaldt ute. Litt lavere temperatur hjelper.',
    },
    offline: {
      label: 'Frakoblet',
      advice: 'Sensoren sender ikke data. Sjekk strøm eller batteri.',
    },
    warm: { label: 'Varmt', advice: 'Varmere enn de fleste liker det.' },
    cool: { label: 'Kjølig', advice: 'Kjøligere enn de fleste liker det.' },
    fresh: { label: 'Frisk luft', advice: 'Luften er god. Du trenger ikke gjøre noe.' },
    comfortable: { label: 'Behagelig', advice: 'Målingene er normale. CO₂ måles ikke her.' },
  },
  empty: {
    title: 'Ingen klimamålinger ennå',
    noSensor:
      'En luftsensor viser temperatur, CO₂ og fuktighet i rommet, og kan styre ventilasjonen.',
    awaitingReport: 'De vises når sensoren sender sin første måling.',
    pair: 'Legg til luftsensor',
  },
  room: {
    current: 'Akkurat nå',
    lastKnown: 'Sist målt',
    history: 'Siste døgn',
    empty: {
      title: 'Ingen målinger det siste døgnet',
      message: 'Grafene fylles ut etter hvert som sensorene sender data.',
    },
  },
  chart: {
    range: '{{lowest}} til {{highest}}',
    summary: '{{title}} siste døgn, {{range}}',
    thresholds: { co2: 'Tung luft fra {{value}} ppm', humidity: 'Fuktig fra {{value}}' },
  },
};
