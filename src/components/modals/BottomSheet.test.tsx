import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { flushUpdates, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { BottomSheet } from './BottomSheet';

function EditedSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && <BottomSheet title="Rename" hasUnsavedChanges onClose={() => setIsOpen(false)} />
  );
}

async function openDiscardDialog() {
  await renderScreen(EditedSheet);
  await pressButton('Close');
}

describe('BottomSheet with a dialog above it', () => {
  it('presents one native modal', async () => {
    await openDiscardDialog();

    expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('is hidden from screen readers', async () => {
    await openDiscardDialog();

    expect(screen.queryByRole('heading', { name: 'Rename' })).toBeNull();
  });

  it('stays open when the back button closes the dialog', async () => {
    await openDiscardDialog();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await flushUpdates();

    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
  });

  it('closes with the dialog when the changes are discarded', async () => {
    await openDiscardDialog();

    await pressButton(/Discard/);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});
