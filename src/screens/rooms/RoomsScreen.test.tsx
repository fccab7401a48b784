import { screen } from '@testing-library/react-native';
import { buildProblem, buildRoom, buildSnapshot } from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { RoomsScreen } from './RoomsScreen';

const kitchen = buildRoom();
const snapshot = buildSnapshot({ rooms: [kitchen] });

describe('RoomsScreen', () => {
  it('adds a room from a suggested name', async () => {
    const { api } = await renderScreen(RoomsScreen, { api: { createRoom: kitchen } });

    await pressButton('New room');
    await pressControl('radio', 'Kitchen');
    await pressButton('Add room');

    expect(api.getRequests('createRoom')).toMatchObject([{ body: { name: 'Kitchen' } }]);
  });

  it('keeps the input and says why when the name is taken', async () => {
    await renderScreen(RoomsScreen, {
      snapshot,
      api: { updateRoom: buildProblem('roomNameTaken') },
    });

    await pressButton('Rename Kitchen');
    await fillField('Room name', 'Hallway');
    await pressButton('Save');

    expect(screen.getByText('You already have a room with this name.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Hallway');
  });

  it('turns the frost warning off', async () => {
    const { api } = await renderScreen(RoomsScreen, { snapshot, api: { updateRoom: kitchen } });

    await pressControl('switch', 'Frost warning in Kitchen');

    expect(api.getRequests('updateRoom')).toMatchObject([
      { body: { isFrostWarningEnabled: false } },
    ]);
  });

  it('deletes a room after listing the affected rules', async () => {
    const automations = [{ id: 'automation-1', name: 'Night light', willBeDisabled: true }];
    const { api } = await renderScreen(RoomsScreen, {
      snapshot,
      api: { getRoomRemovalImpact: { automations, energyRules: [] }, deleteRoom: null },
    });

    await pressButton('Delete Kitchen');
    expect(screen.getByText('“Night light” is turned off')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(api.getRequests('deleteRoom')).toMatchObject([{ path: { roomId: kitchen.id } }]);
  });

  it('is read-only for a member', async () => {
    await renderScreen(RoomsScreen, { snapshot: { ...snapshot, role: 'member' } });

    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.queryByRole('button', { name: /New room|Kitchen/ })).not.toBeOnTheScreen();
  });
});
