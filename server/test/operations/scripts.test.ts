import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getSnapshot, startHome } from '../support/builders.js';
import { getDatabaseUrl } from '../support/database.js';
import { runScript } from '../support/processes.js';
import { createSocket, waitForConnection } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

describe('command-line scripts', () => {
  it('create-hub prints working credentials and writes the label', async () => {
    const server = await startTestServer();
    const directory = await mkdtemp(join(tmpdir(), 'varde-label-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const labelPath = join(directory, 'label.svg');
    const { DATABASE_URL } = server.environment;

    const { stdout } = await runScript('src/cli/createHub.ts', ['--label', labelPath], {
      DATABASE_URL,
    });

    await waitForConnection(
      createSocket(`${server.url}/hub`, { ...JSON.parse(stdout), firmware: '1.0.0' }),
    );
    expect(await readFile(labelPath, 'utf8')).toContain('<svg');
  });

  it('release-hub detaches the hub through the running server', async () => {
    const { server, home, hub } = await startHome();

    await runScript('src/cli/releaseHub.ts', [hub.serial.toLowerCase()], server.environment);
    await server.waitUntilIdle();

    expect((await getSnapshot(home)).hub).toBeNull();
    expect(hub.getLastRequest('applyConfig').home).toBeNull();
  });

  it('start refuses a database that is not migrated', async () => {
    const { environment } = await startTestServer();

    const result = await runScript('src/main.ts', [], {
      ...environment,
      DATABASE_URL: getDatabaseUrl('absent'),
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run migrate'),
    });
  });
});
