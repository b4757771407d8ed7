import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy on loopback in front of targetUrl, which a test can cut off. */
export async function startNetworkProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set();
  let status = 'connected';

  const server = net.createServer(clientSocket => {
    if (status === 'disconnected') {
      clientSocket.resetAndDestroy();
      return;
    }
    clientSockets.add(clientSocket);
    if (status === 'stalled') {
      clientSocket.on('error', () => clientSockets.delete(clientSocket));
      return;
    }
    const targetSocket = net.connect(port, hostname);
    pipeline(clientSocket, targetSocket, clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function closeConnections(nextStatus) {
    status = nextStatus;
    clientSockets.forEach(socket => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    disconnect: () => closeConnections('disconnected'),
    stall: () => closeConnections('stalled'),
    connect() {
      status = 'connected';
    },
    async stop() {
      closeConnections('disconnected');
      await once(server.close(), 'close');
    },
  };
}
