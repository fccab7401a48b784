import type { Translations } from '../en';

export const household: Translations['household'] = {
  person: {
    you: 'Deg',
    email: 'E-post',
    remove: 'Fjern {{name}}',
    limitReached: 'Listen har plass til {{limit}}. Fjern noen for å legge til en ny.',
  },
  members: { title: 'Medlemmer', invited: 'Venter på svar' },
  invite: {
    title: 'Inviter et medlem',
    message:
      'Medlemmer får alarmer, styrer enheter og kan låse opp døren. De takker ja ved å logge inn i Varde med denne adressen.',
    submit: 'Send invitasjon',
    done: 'Invitasjonen er på vei.',
  },
  withdrawInvitation: {
    label: 'Trekk tilbake',
    title: 'Trekke tilbake invitasjonen?',
    message: '{{name}} kan da ikke lenger bli med i hjemmet ditt.',
    done: 'Invitasjonen er trukket tilbake.',
  },
  removeMember: {
    label: 'Fjern medlem',
    title: 'Fjerne {{name}}?',
    message:
      'Medlemmet mister tilgangen i Varde med en gang og får ikke flere alarmer. Nøkler og dørkoder virker fortsatt.',
    done: '{{name}} er ikke lenger medlem.',
  },
  leave: {
    label: 'Forlat hjemmet',
    title: 'Forlate {{name}}?',
    message:
      'Du får ikke flere alarmer derfra og kan ikke styre enhetene. Du trenger en ny invitasjon for å komme tilbake.',
    done: 'Du har forlatt {{name}}.',
  },
  contacts: {
    title: 'Nødkontakter',
    hint: 'Hvis ingen bekrefter en røykalarm, får de adressen din på SMS, én etter én.',
    smsUnavailable: {
      title: 'SMS er ikke tilgjengelig',
      message:
        'Denne Varde-serveren kan ikke sende SMS, så kontaktene varsles ikke om røyk. Du kan fortsatt ringe dem fra en alarm.',
    },
    empty: {
      title: 'Ingen nødkontakter ennå',
      subtitle: 'En nabo eller slektning kan hjelpe. De trenger ikke Varde.',
    },
    messagedAfter: 'SMS etter {{delay}}',
    notMessaged: 'Får ikke SMS',
    reorder: 'Sorter',
    moveUp: 'Flytt {{name}} opp',
    moveDown: 'Flytt {{name}} ned',
    add: 'Legg til nødkontakt',
    edit: 'Endre nødkontakt',
    name: 'Navn',
    phone: 'Mobilnummer',
    phoneHint: 'Utenlandske numre begynner med + og landskode.',
  },
  alarmCentre: {
    available: 'Alarmsentralen varsles etter {{seconds}} sekunder.',
    unavailable: 'Ingen alarmsentral er koblet til denne Varde-serveren.',
  },
  testMessage: {
    send: 'Send en testmelding',
    saveFirst: 'Lagre før du tester',
    done: 'Testmeldingen er sendt. Spør {{name}} om den kom fram.',
  },
  deleteContact: {
    label: 'Slett nødkontakt',
    title: 'Slette {{name}}?',
    message: 'Kontakten varsles ikke lenger om røyk hos deg.',
    done: '{{name}} er ikke lenger nødkontakt.',
  },
};
