import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { wrapStackScreen } from './ScreenErrorBoundary';

it('renders a screen again on Retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Content</Text>;
  }
  await renderScreen(() => wrapStackScreen({ children: <FaultyScreen /> }));

  shouldThrow = false;
  await pressButton('Retry');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
