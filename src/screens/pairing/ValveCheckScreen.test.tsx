import { screen } from '@testing-library/react-native';
import type { ValvePolarity } from '@/api/schema';
import { buildDevice, buildProblem, buildSnapshot } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { ValveCheckScreen } from './ValveCheckScreen';

const WATER_STOPPED = 'Yes, it stopped';
const WATER_RUNNING = 'No, it’s still running';

/** Renders the check at its first question, with the valve closed. */
async function startCheck(polarity: ValvePolarity | null = null) {
  const valve = buildDevice('valve', { polarity });
  const environment = await renderScreen(ValveCheckScreen, {
    params: { deviceId: valve.id },
    snapshot: buildSnapshot({ devices: [valve] }),
    api: { setValvePolarity: valve },
  });
  await pressButton('Close valve');
  await environment.socket.answerCommand();
  return environment;
}

describe('ValveCheckScreen', () => {
  it.each([
    [null, 'normal'],
    ['inverted', 'inverted'],
  ] as const)(
    'stores polarity %s as %s when closing stops the water',
    async (initialPolarity, polarity) => {
      const { api } = await startCheck(initialPolarity);

      await pressButton(WATER_STOPPED);

      expect(api.getRequests('setValvePolarity')).toMatchObject([{ body: { polarity } }]);
    },
  );

  it.each([
    [null, 'inverted'],
    ['inverted', 'normal'],
  ] as const)(
    'stores polarity %s as %s when opening stops the water',
    async (initialPolarity, polarity) => {
      const { api, socket } = await startCheck(initialPolarity);

      await pressButton(WATER_RUNNING);
      await socket.answerCommand();
      await pressButton(WATER_STOPPED);

      expect(api.getRequests('setValvePolarity')).toMatchObject([{ body: { polarity } }]);
    },
  );

  it('stores nothing when neither direction stops the water', async () => {
    const { api, socket } = await startCheck();

    await pressButton(WATER_RUNNING);
    await socket.answerCommand();
    await pressButton(WATER_RUNNING);

    expect(screen.getByText('The valve doesn’t stop the water')).toBeOnTheScreen();
    expect(api.getRequests('setValvePolarity')).toEqual([]);
  });

  it('reopens the valve only on a tap', async () => {
    const { socket } = await startCheck();
    await pressButton(WATER_STOPPED);
    expect(socket.commands).toHaveLength(1);

    await pressButton('Open valve');

    expect(socket.commands).toMatchObject([{ command: 'closeValve' }, { command: 'openValve' }]);
  });

  it('offers no reopening until the hub has the polarity', async () => {
    const { api } = await startCheck();
    api.setHandlers({ setValvePolarity: buildProblem('hubNotReachable') });

    await pressButton(WATER_STOPPED);

    expect(screen.queryByRole('button', { name: 'Open valve' })).not.toBeOnTheScreen();
  });

  it('asks before leaving with the water off', async () => {
    await startCheck();

    await pressButton('Back');

    expect(screen.getByText('Leave the check?')).toBeOnTheScreen();
  });
});
