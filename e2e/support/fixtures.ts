import { expect } from '@playwright/test';
import { startControlApi } from '../../dev/stack/control/controlApi';
import { TcpProxy } from '../../dev/stack/tcpProxy';
import { serveWebApp } from '../../dev/stack/webApp';
import { Phone } from './phone';
import { stackTest } from './stackFixtures';

export const test = stackTest.extend<{ phone: Phone }>({
  async phone({ page, stack }, use) {
    const webApp = await serveWebApp();
    const controlApi = await startControlApi(stack);
    const serverLink = new TcpProxy(stack.server.port);
    const serverPort = await serverLink.startProxy();
    const appUrl = `${webApp.url}/?serverPort=${serverPort}&controlPort=${controlApi.port}`;

    await use(new Phone(page, appUrl, serverLink));

    const uncaughtErrors = await page.pageErrors();
    serverLink.stopProxy();
    controlApi.stopServer();
    webApp.stopServer();
    expect(uncaughtErrors).toEqual([]);
  },
});
