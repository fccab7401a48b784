import { act, screen } from '@testing-library/react-native';
import {
  ASSOCIATION_ID,
  buildAssociation,
  buildForwardedAlarm,
  buildUnit,
  buildUnits,
} from '@test/associationFixtures';
import { buildProblem } from '@test/fixtures';
import { fillField, flushUpdates, pressButton, pressControl } from '@test/interactions';
import { renderAssociation } from '@test/renderAssociation';

const unitsWithLeak = [buildUnit('3B'), buildUnit('4A', 'offline'), buildUnit('4B', 'leak')];

describe('overview', () => {
  it('shows a forwarded alarm in the banner, the grid and the feed as it arrives', async () => {
    const { api, socket } = await renderAssociation();
    const alarm = buildForwardedAlarm();
    api.setHandlers({
      getAssociation: buildAssociation({ units: unitsWithLeak }),
      listForwardedAlarms: { items: [alarm] },
    });

    await socket.emitEvent('association:alarm', { associationId: ASSOCIATION_ID, alarm });
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Leak in 4B' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '4B: Leak' })).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('coalesces a burst of change events into two requests', async () => {
    const { api, socket } = await renderAssociation();
    const initialRequestCount = api.getRequests('getAssociation').length;
    const association = buildAssociation({ units: unitsWithLeak });
    api.setHandlers({
      getAssociation: () => new Promise((resolve) => setTimeout(() => resolve(association), 100)),
    });

    for (let eventIndex = 0; eventIndex < 20; eventIndex += 1) {
      await socket.emitEvent('association:changed', { associationId: ASSOCIATION_ID });
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await flushUpdates();

    expect(api.getRequests('getAssociation')).toHaveLength(initialRequestCount + 2);
    expect(screen.getByRole('heading', { name: 'Leak in 4B' })).toBeOnTheScreen();
  });

  it('calls the fire service during a smoke alarm', async () => {
    const { services } = await renderAssociation({ units: [buildUnit('4B', 'smoke')] });

    await pressButton('Call 110');

    expect(services.callPhoneNumber).toHaveBeenCalledWith('110');
  });

  it('loads the next page of the feed', async () => {
    const firstPage = { items: [buildForwardedAlarm({ isOver: true })], nextCursor: 'next' };
    const lastPage = { items: [buildForwardedAlarm({ unitName: '3B', isOver: true })] };
    await renderAssociation(
      {},
      { listForwardedAlarms: ({ query }) => (query.cursor ? lastPage : firstPage) },
    );

    await pressButton(/older/i);

    expect(screen.getByText('Leak in 3B')).toBeOnTheScreen();
  });

  it('shares the join code from the empty state', async () => {
    const { services } = await renderAssociation({ units: [] });

    await pressButton('Share join code');

    expect(screen.getByText('No units yet')).toBeOnTheScreen();
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('7K3M-9QXT'));
  });

  it('shows the status as unknown while offline', async () => {
    const { socket } = await renderAssociation();

    await socket.setOnline(false);

    expect(screen.getByRole('heading', { name: 'Status unknown' })).toBeOnTheScreen();
  });

  it('keeps the status unknown after a reconnect until the refetch completes', async () => {
    const { api, socket } = await renderAssociation();
    await socket.setOnline(false);
    api.setHandlers({ getAssociation: () => new Promise(() => {}) });

    await socket.setOnline(true);
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Status unknown' })).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { api } = await renderAssociation({}, { getAssociation: buildProblem('internalError') });
    api.setHandlers({ getAssociation: buildAssociation() });

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'No alarms' })).toBeOnTheScreen();
  });

  it('hides the units when access is revoked', async () => {
    const { api, socket } = await renderAssociation();
    api.setHandlers({ getAssociation: buildProblem('notFound') });

    await socket.emitEvent('association:changed', { associationId: ASSOCIATION_ID });
    await flushUpdates();

    expect(screen.getByText('You no longer manage this association')).toBeOnTheScreen();
    expect(screen.queryByText('4B')).not.toBeOnTheScreen();
  });

  it('removes a unit after confirmation', async () => {
    const { api } = await renderAssociation({}, { removeUnit: null });

    await pressButton('4A: OK');
    await pressButton('Remove unit');
    expect(api.getRequests('removeUnit')).toEqual([]);
    await pressButton('Remove unit');

    expect(api.getRequests('removeUnit')).toMatchObject([{ path: { unitId: 'unit-4A' } }]);
  });
});

describe('association with 1,000 units', () => {
  const units = [...buildUnits(999), buildUnit('Z9', 'leak')];

  it('previews the units in alarm and omits the rest above the feed', async () => {
    await renderAssociation({ units });

    expect(screen.getByText('Z9')).toBeOnTheScreen();
    expect(screen.queryByText('H100')).not.toBeOnTheScreen();
    expect(screen.getByText('Alarm feed')).toBeOnTheScreen();
  });

  it('finds a unit outside the rendered window by name', async () => {
    await renderAssociation({ units });
    await pressButton('Show all 1,000 units');
    expect(screen.queryByText('H999')).not.toBeOnTheScreen();

    await fillField('Find a unit', 'h999');

    expect(screen.getByText('H999')).toBeOnTheScreen();
  });
});

describe('water check', () => {
  it('asks only the selected units', async () => {
    const { api } = await renderAssociation({ units: unitsWithLeak }, { requestWaterCheck: null });

    await pressButton('Ask units to check for water');
    await pressButton('Select all');
    await pressControl('checkbox', '4B: Leak');
    await pressButton('Ask 2 units');

    expect(api.getRequests('requestWaterCheck')).toMatchObject([
      { body: { unitIds: ['unit-3B', 'unit-4A'] } },
    ]);
  });

  it('limits Select all to the units that match the filter', async () => {
    await renderAssociation({ units: [...unitsWithLeak, ...buildUnits(22)] });

    await pressButton('Ask units to check for water');
    await pressControl('radio', 'Offline 1');
    await pressButton('Select all');

    expect(screen.getByRole('button', { name: 'Ask 1 unit' })).toBeEnabled();
  });

  it('keeps the selection when the request fails', async () => {
    await renderAssociation(
      { units: unitsWithLeak },
      { requestWaterCheck: buildProblem('rateLimited') },
    );

    await pressButton('Ask units to check for water');
    await pressControl('checkbox', '3B: OK');
    await pressButton('Ask 1 unit');

    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '3B: OK' })).toBeChecked();
  });

  it('asks a single unit from its sheet', async () => {
    const { api } = await renderAssociation({}, { requestWaterCheck: null });

    await pressButton('3B: OK');
    await pressButton('Ask to check for water');

    expect(api.getRequests('requestWaterCheck')).toMatchObject([
      { body: { unitIds: ['unit-3B'] } },
    ]);
  });
});
