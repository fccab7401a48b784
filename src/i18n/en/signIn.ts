export const signIn = {
  tagline: 'Water, fire and power, looked after.',
  email: {
    title: 'Sign in or create an account',
    message: 'We’ll email you a code. There is no password to remember.',
    label: 'Email',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Sign-in code',
    submit: 'Sign in',
    changeEmail: 'Use another email',
    resend: 'Send again',
    resendIn: 'Send again in {{time}}',
    resent: 'A new code is on its way.',
  },
  welcome: {
    title: 'Welcome to Varde',
    message: 'Your household sees your name when you handle an alarm or unlock the door.',
  },
};
