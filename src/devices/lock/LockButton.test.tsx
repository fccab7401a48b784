import { act, screen } from '@testing-library/react-native';
import { buildDevice, buildHomeStatus, buildSnapshot } from '@test/fixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { LockButton } from './LockButton';

const lock = buildDevice('lock');

function FrontDoorButton() {
  return <LockButton lock={lock} />;
}

async function unlockDoor() {
  await pressButton('Unlock');
  await pressButton('Unlock now');
}

describe('LockButton', () => {
  it('unlocks for 2 min by default', async () => {
    const { socket } = await renderScreen(FrontDoorButton);

    await unlockDoor();

    expect(socket.commands).toMatchObject([
      { command: 'unlockDoor', value: { relockMinutes: 2, suspendMotion: false } },
    ]);
  });

  it('sends the chosen relock time', async () => {
    const { socket } = await renderScreen(FrontDoorButton);

    await pressButton('Unlock');
    await pressControl('radio', '30 min');
    await pressButton('Unlock now');

    expect(socket.commands).toMatchObject([{ value: { relockMinutes: 30 } }]);
  });

  it('suspends motion while it is armed', async () => {
    const snapshot = buildSnapshot({ status: buildHomeStatus({ isMotionArmed: true }) });
    const { socket } = await renderScreen(FrontDoorButton, { snapshot });

    await unlockDoor();

    expect(socket.commands).toMatchObject([{ value: { suspendMotion: true } }]);
  });

  it('authenticates the user for every unlock', async () => {
    const { socket, services } = await renderScreen(FrontDoorButton);

    await unlockDoor();
    await socket.answerCommand();
    await unlockDoor();

    expect(services.deviceAuthenticator.authenticateUser).toHaveBeenCalledTimes(2);
  });

  it.each(['cancelled', 'failed', 'noScreenLock'] as const)(
    'sends nothing when the authentication result is %s',
    async (authenticationResult) => {
      const { socket } = await renderScreen(FrontDoorButton, { authenticationResult });

      await unlockDoor();

      expect(socket.commands).toEqual([]);
    },
  );

  it('explains that a screen lock is required', async () => {
    await renderScreen(FrontDoorButton, { authenticationResult: 'noScreenLock' });

    await unlockDoor();

    expect(screen.getByText('This phone has no screen lock')).toBeOnTheScreen();
  });

  it('sends nothing when the sheet is closed during authentication', async () => {
    const { socket, services } = await renderScreen(FrontDoorButton);
    services.deviceAuthenticator.authenticateUser.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 5000, 'passed')),
    );
    await unlockDoor();

    await pressButton('Close');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(socket.commands).toEqual([]);
  });

  it('disables the open sheet when the connection drops', async () => {
    const { socket } = await renderScreen(FrontDoorButton);
    await pressButton('Unlock');

    await socket.setOnline(false);

    expect(screen.getByRole('button', { name: 'Unlock now' })).toBeDisabled();
  });
});
