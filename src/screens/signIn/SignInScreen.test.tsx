import { act, renderAsync, screen } from '@testing-library/react-native';
import { STORAGE_KEYS } from '@/api/session';
import { AppProviders } from '@/AppProviders';
import type { ApiHandlers } from '@test/fakeApi';
import { buildProblem, buildUser, buildValidationProblem } from '@test/fixtures';
import { fillField, pressButton } from '@test/interactions';
import { buildToken, createTestEnvironment } from '@test/testEnvironment';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'ingrid@example.com';

async function submitEmail(handlers: ApiHandlers = {}) {
  const environment = createTestEnvironment({
    storedItems: new Map(),
    api: {
      requestSignInCode: null,
      verifySignInCode: { token: buildToken(), user: buildUser() },
      ...handlers,
    },
  });
  await renderAsync(
    <AppProviders services={environment.services}>
      <SignInScreen />
    </AppProviders>,
  );
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  return environment;
}

describe('SignInScreen', () => {
  it('requests the code in the language of the app', async () => {
    const { api } = await submitEmail();

    expect(api.getRequests('requestSignInCode')).toMatchObject([
      { body: { email: EMAIL, language: 'en' } },
    ]);
  });

  it('keeps a refused email and shows why', async () => {
    await submitEmail({
      requestSignInCode: buildValidationProblem({ field: 'email', code: 'invalidEmail' }),
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('says how long a rate limit lasts', async () => {
    await submitEmail({
      requestSignInCode: buildProblem('rateLimited', { retryAfterSeconds: 610 }),
    });

    expect(screen.getByText('Too many attempts. Try again in 11 min.')).toBeOnTheScreen();
  });

  it('signs in at the sixth digit', async () => {
    const { storedItems } = await submitEmail();

    await fillField('Sign-in code', '48123');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    await fillField('Sign-in code', '481234');

    expect(storedItems.get(STORAGE_KEYS.token)).toBe(buildToken());
  });

  it('accepts a pasted code with spaces', async () => {
    const { api } = await submitEmail();

    await fillField('Sign-in code', ' 481 234\n');

    expect(api.getRequests('verifySignInCode')).toMatchObject([
      { body: { email: EMAIL, code: '481234' } },
    ]);
  });

  it('shows why a code was refused', async () => {
    await submitEmail({ verifySignInCode: buildProblem('signInCodeExpired') });

    await fillField('Sign-in code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code no longer works/);
  });

  it('empties the cells after a wrong code', async () => {
    await submitEmail({ verifySignInCode: buildProblem('signInCodeInvalid') });

    await fillField('Sign-in code', '000000');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('offers a new code after 30 s', async () => {
    const { api } = await submitEmail();
    expect(screen.getByText('Send again in 0:30')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Send again');

    expect(api.getRequests('requestSignInCode')).toHaveLength(2);
  });

  it('returns to the typed email', async () => {
    await submitEmail();

    await pressButton('Use another email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('offers Retry after 10 s without a response', async () => {
    const { api } = await submitEmail({ requestSignInCode: () => new Promise(() => {}) });
    api.setHandlers({ requestSignInCode: null });

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Check your email' })).toBeOnTheScreen();
  });
});
