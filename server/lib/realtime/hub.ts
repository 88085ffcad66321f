import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import type { Services } from '@/server/services';

import { bearerToken, type Caller, findCaller } from '../accounts/sessions';
import type { BusMessage } from './bus';
import { eventFrame, SignalrSocket } from './signalr-socket';

export const HUB_PATH = '/hub';
export const MOST_SOCKETS_PER_USER = 100;
const KEEP_ALIVE_MS = 15_000;

/**
 * Serves the hub on an HTTP server and returns how to stop it. Each event names who may hear
 * it, so the hub keeps no subscriptions that could outlive a membership.
 */
export function attachHub(server: Server, services: Services): () => void {
  const upgrader = new WebSocketServer({ noServer: true, maxPayload: 4096, clientTracking: false });
  const sessionsBySocketByUser = new Map<string, Map<SignalrSocket, string>>();

  function eachSocket(
    visit: (socket: SignalrSocket, sessionId: string) => void,
    userIds: Iterable<string> = sessionsBySocketByUser.keys(),
  ): void {
    for (const userId of userIds)
      sessionsBySocketByUser.get(userId)?.forEach((sessionId, socket) => visit(socket, sessionId));
  }

  function admit(webSocket: WebSocket, { userId, sessionId }: Caller): void {
    const socket = new SignalrSocket(webSocket);
    const sockets = sessionsBySocketByUser.get(userId) ?? new Map<SignalrSocket, string>();
    sessionsBySocketByUser.set(userId, sockets.set(socket, sessionId));
    webSocket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) sessionsBySocketByUser.delete(userId);
    });
  }

  function refuse(stream: Duplex, status: number): void {
    stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
      stream.destroy(),
    );
  }

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const url = new URL(request.url ?? '', services.settings.PUBLIC_URL);
    if (url.pathname !== HUB_PATH) return refuse(stream, 404);
    // A browser cannot set headers on a WebSocket, so it sends the token in the query.
    const token =
      url.searchParams.get('access_token') ?? bearerToken(request.headers.authorization);
    const caller = await findCaller(services, token);
    if (!caller) return refuse(stream, 401);
    const openSockets = sessionsBySocketByUser.get(caller.userId)?.size ?? 0;
    if (openSockets >= MOST_SOCKETS_PER_USER) return refuse(stream, 429);
    upgrader.handleUpgrade(request, stream, head, (webSocket) => admit(webSocket, caller));
  }

  function relay(message: BusMessage): void {
    if (message.type === 'event') {
      const frame = eventFrame(message.name, message.payload);
      eachSocket((socket) => socket.send(frame), message.userIds);
    } else if (message.type === 'signedOut') {
      eachSocket(
        (socket, sessionId) => {
          if (sessionId === (message.sessionId ?? sessionId)) socket.drop();
        },
        [message.userId],
      );
    } else {
      // Clients catch up whenever they reconnect.
      eachSocket((socket) => socket.drop());
    }
  }

  server.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    upgrade(request, stream, head).catch(() => refuse(stream, 503));
  });
  services.bus.subscribe(relay);
  const keepAlive = setInterval(() => eachSocket((socket) => socket.keepAlive()), KEEP_ALIVE_MS);

  return () => {
    clearInterval(keepAlive);
    upgrader.close();
    eachSocket((socket) => socket.drop());
  };
}
