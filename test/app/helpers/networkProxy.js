import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy on loopback in front of targetUrl, which a test can cut off. */
export async function startNetworkProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set();
  let isConnected = true;

  const server = net.createServer(clientSocket => {
    if (!isConnected) {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = net.connect(port, hostname);
    clientSockets.add(clientSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function disconnect() {
    isConnected = false;
    clientSockets.forEach(socket => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    disconnect,
    connect() {
      isConnected = true;
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
