import { screen } from '@testing-library/react-native';
import type { HomeSnapshot, ValveState } from '@/api/schema';
import { buildAlarm, buildDevice, buildHub, buildSnapshot } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { ValveButton } from './ValveButton';

function renderButton(position: ValveState['position'], home: Partial<HomeSnapshot> = {}) {
  const valve = buildDevice('valve', { state: { position } });
  return renderScreen(() => <ValveButton valve={valve} />, { snapshot: buildSnapshot(home) });
}

describe('ValveButton', () => {
  it.each(['open', 'moving', null] as const)(
    'closes a valve whose position is %s',
    async (position) => {
      const { socket } = await renderButton(position);

      await pressButton('Close valve');

      expect(socket.commands).toMatchObject([{ command: 'closeValve' }]);
    },
  );

  it('opens without overrideLeak when no leak alarm is open', async () => {
    const { socket } = await renderButton('closed');

    await pressButton('Open valve');

    expect(socket.commands).toMatchObject([{ command: 'openValve' }]);
    expect(socket.commands[0]).not.toHaveProperty('value');
  });

  it('names the wet sensor and the override duration while an acknowledged leak is open', async () => {
    await renderButton('closed', { openAlarms: [buildAlarm({ state: 'acknowledged' })] });

    await pressButton('Open valve');

    expect(screen.getByText(/“Under the sink” is still wet.*after 60 minutes/)).toBeOnTheScreen();
  });

  it('sends nothing when the second prompt is cancelled', async () => {
    const { socket } = await renderButton('closed', { openAlarms: [buildAlarm()] });

    await pressButton('Open valve');
    await pressButton('Keep it closed');

    expect(socket.commands).toEqual([]);
  });

  it('sends overrideLeak when the second prompt is confirmed', async () => {
    const { socket } = await renderButton('closed', { openAlarms: [buildAlarm()] });

    await pressButton('Open valve');
    await pressButton('Open anyway');

    expect(socket.commands).toMatchObject([
      { command: 'openValve', value: { overrideLeak: true } },
    ]);
  });

  it('prompts instead of failing when the hub answers leakAlarmOpen', async () => {
    const { socket } = await renderButton('closed');
    await pressButton('Open valve');

    await socket.answerCommand({ status: 'failed', reason: 'leakAlarmOpen' });

    expect(screen.getByText('Open the valve during a leak?')).toBeOnTheScreen();
    expect(screen.queryByText(/stays closed while/)).not.toBeOnTheScreen();
  });

  it('is disabled while the hub is offline', async () => {
    await renderButton('open', { hub: buildHub({ online: false }) });

    expect(screen.getByRole('button')).toBeDisabled();
  });
});
