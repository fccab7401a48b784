import { describe, expect, it, vi } from 'vitest';
import { EventBus } from '../../src/eventBus.js';
import { createLoggerSpy } from '../support/loggerSpy.js';

describe('EventBus', () => {
  it('logs a listener that throws or rejects, and calls the others', async () => {
    const logger = createLoggerSpy();
    const bus = new EventBus(logger);
    const lastListener = vi.fn();
    bus.addListener('networkChanged', () => {
      throw new Error('synchronous failure');
    });
    bus.addListener('networkChanged', () => Promise.reject(new Error('asynchronous failure')));
    bus.addListener('networkChanged', lastListener);

    bus.emitEvent('networkChanged', true);

    expect(lastListener).toHaveBeenCalledWith(true);
    await vi.waitFor(() => expect(logger.error).toHaveBeenCalledTimes(2));
  });
});
