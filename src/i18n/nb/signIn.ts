import type { Translations } from '../en';

export const signIn: Translations['signIn'] = {
  tagline: 'Passer på vann, brann og strøm.',
  email: {
    title: 'Logg inn eller opprett konto',
    message: 'Vi sender deg en kode på e-post. Du trenger ikke passord.',
    label: 'E-post',
    submit: 'Send kode',
  },
  code: {
    title: 'Sjekk e-posten din',
    message: 'Vi har sendt en sekssifret kode til {{email}}. Den virker i 10 minutter.',
    label: 'Innloggingskode',
    submit: 'Logg inn',
    changeEmail: 'Bytt e-post',
    resend: 'Send på nytt',
    resendIn: 'Send på nytt om {{time}}',
    resent: 'En ny kode er på vei.',
  },
  welcome: {
    title: 'Velkommen til Varde',
    message: 'Husstanden ser navnet ditt når du håndterer en alarm eller låser opp døren.',
  },
};
