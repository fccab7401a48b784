import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards to the host of `targetUrl`, so that a test can take a shared service down for one client. */
export async function startTcpProxy(targetUrl, defaultPort?) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set();
  let isUp = true;

  function pipeSocket(source, destination) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy()).on('close', () => sockets.delete(source));
  }

  function setAvailability(isAvailable) {
    isUp = isAvailable;
    if (!isUp) for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    if (!isUp) return client.destroy();
    const upstream = connect(target);
    pipeSocket(client, upstream);
    pipeSocket(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setAvailability(false);
    server.close();
  });
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, setAvailability };
}
