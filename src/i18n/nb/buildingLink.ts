import type { Translations } from '../en';

export const buildingLink: Translations['buildingLink'] = {
  noModule: {
    title: 'Ingen IO-modul ennå',
    message: 'Med en IO-modul kan byggets SD-anlegg styre ventilen og se lekkasjealarmer.',
    pair: 'Koble til en IO-modul',
  },
  module: {
    lastSeen: 'Sist sett {{time}}',
    neverSeen: 'Ingen melding ennå',
    offlineHint: 'Kommandoer fra SD-anlegget kommer ikke fram. Sjekk at modulen har strøm.',
  },
  permissionsTitle: 'SD-anlegget får',
  permissions: {
    valveCmd: {
      title: 'Styre ventilen',
      subtitle: 'Åpne og stenge, men aldri åpne under en lekkasje',
    },
    silenceCmd: { title: 'Dempe alarmen', subtitle: 'Bare vannalarmen, aldri røykvarslerne' },
    statusRead: { title: 'Lese status', subtitle: 'Lekkasjealarm og ventilens stilling' },
  },
  awaitingHub: {
    title: 'Gjelder ikke ennå',
    message: 'Huben følger de forrige valgene til den er tilkoblet igjen.',
  },
  lastCommand: {
    title: 'Siste kommando',
    none: { title: 'Ingen kommandoer ennå', subtitle: 'Også avviste vises her' },
    statuses: { done: 'Utført', refused: 'Avvist', failed: 'Mislyktes' },
    reasons: {
      notPermitted: 'SD-anlegget hadde ikke lov til dette.',
      superseded: 'SD-anlegget ba samtidig om å stenge ventilen. Stenging går foran.',
    },
  },
  terminals: {
    title: 'Signaler',
    input: 'Inngang {{number}}',
    output: 'Utgang {{number}}',
    openInput: 'Ber om åpning',
    closeInput: 'Ber om stenging',
    silenceInput: 'Ber om demping',
    leakOutput: 'Lekkasjealarm',
    valveClosedOutput: 'Ventil stengt',
  },
};
