import { createServer } from 'node:http';
import express from 'express';
import { Server } from 'socket.io';
import { createFakeApi, type ApiHandlers } from '@test/fakeApi';
import { bindServer, LOOPBACK_HOST } from '../../dev/stack/network';

export type SceneServer = Awaited<ReturnType<typeof startSceneServer>>;

/** Serves the bundle, a fake API and Socket.IO on one origin. Commands stay pending. */
export async function startSceneServer(bundleDirectory: string) {
  let isReachable = true;
  let api = createFakeApi({}, () => isReachable);

  const app = express().use(express.static(bundleDirectory), express.text({ type: '*/*' }));
  const httpServer = createServer(app);
  const io = new Server(httpServer, { allowRequest: (_request, done) => done(null, isReachable) });
  const port = await bindServer(httpServer);
  const origin = `http://${LOOPBACK_HOST}:${port}`;

  app.use(async ({ url, method, body }, response) => {
    const options = { method, body, headers: new Headers(), signal: new AbortController().signal };
    try {
      const reply = await api.sendHttpRequest(origin + url, options);
      response
        .status(reply.status)
        .type('json')
        .end(await reply.text());
    } catch {
      response.destroy();
    }
  });

  return {
    origin,
    appUrl: `${origin}/?serverPort=${port}`,
    resetApi(handlers: ApiHandlers) {
      isReachable = true;
      api = createFakeApi(handlers, () => isReachable);
    },
    rejectConnections() {
      isReachable = false;
      io.disconnectSockets(true);
    },
    stopServer: () => io.close(),
  };
}
