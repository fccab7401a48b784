import { act, screen } from '@testing-library/react-native';
import { Button } from '@/components';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { useDeviceCommand } from './useDeviceCommand';

function CloseValveButton() {
  const { sendCommand, isPending } = useDeviceCommand();
  return (
    <Button
      label="Close valve"
      isPending={isPending}
      onPress={() => sendCommand({ deviceId: 'valve-1', command: 'closeValve' })}
    />
  );
}

describe('useDeviceCommand', () => {
  it('is pending until the device confirms', async () => {
    const { socket } = await renderScreen(CloseValveButton);

    await pressButton('Close valve');
    expect(screen.getByRole('button')).toBeBusy();
    await socket.answerCommand();

    expect(screen.getByRole('button')).not.toBeBusy();
  });

  it('ignores the result of another command', async () => {
    const { socket } = await renderScreen(CloseValveButton);
    await pressButton('Close valve');

    await socket.emitEvent('command:result', {
      commandId: 'other',
      deviceId: 'valve-1',
      status: 'done',
    });

    expect(screen.getByRole('button')).toBeBusy();
  });

  it('shows the failure reason with its range', async () => {
    const { socket } = await renderScreen(CloseValveButton);
    await pressButton('Close valve');

    await socket.answerCommand({
      status: 'failed',
      reason: 'outOfRange',
      range: { min: 5, max: 30 },
    });

    expect(screen.getByText('Choose a value from 5 to 30.')).toBeOnTheScreen();
  });

  it('fails after 30 s without a result', async () => {
    await renderScreen(CloseValveButton);
    await pressButton('Close valve');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByText('The device didn’t confirm within 30 seconds.')).toBeOnTheScreen();
    expect(screen.getByRole('button')).not.toBeBusy();
  });

  it('fails at once while offline', async () => {
    const { socket } = await renderScreen(CloseValveButton);
    await socket.setOnline(false);

    await pressButton('Close valve');

    expect(screen.getByText('You’re offline, so nothing was sent.')).toBeOnTheScreen();
  });
});
