import { renderAsync } from '@testing-library/react-native';
import { App } from '@/App';
import { flushUpdates } from './interactions';
import { createTestEnvironment, type EnvironmentOptions } from './testEnvironment';

/** Renders the whole app. It loads every screen, so prefer `renderScreen`. */
export async function renderApp(options: EnvironmentOptions = {}) {
  const environment = createTestEnvironment(options);
  await renderAsync(<App services={environment.services} />);
  await flushUpdates();
  return environment;
}
