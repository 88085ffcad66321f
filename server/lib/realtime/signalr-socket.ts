import type { WebSocket } from 'ws';
import { z } from 'zod';

const SEPARATOR = '\x1e';
const MESSAGE = { invocation: 1, completion: 3, ping: 6, close: 7 } as const;

const clientMessage = z.object({
  protocol: z.string().optional(),
  version: z.number().optional(),
  type: z.number().optional(),
  invocationId: z.string().optional(),
});

function frame(message: object): string {
  return JSON.stringify(message) + SEPARATOR;
}

const PING_FRAME = frame({ type: MESSAGE.ping });

export function eventFrame(target: string, payload: object): string {
  return frame({ type: MESSAGE.invocation, target, arguments: [payload] });
}

/** The server's side of SignalR's JSON protocol, for a hub that only pushes. */
export class SignalrSocket {
  private greeted = false;
  private heardFrom = true;

  constructor(private readonly socket: WebSocket) {
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (this.heardFrom = this.greeted));
    socket.on('message', (data) => {
      try {
        for (const text of String(data).split(SEPARATOR)) if (text) this.receive(text);
      } catch {
        socket.terminate();
      }
    });
  }

  /** Nothing may go out before the handshake's answer. Clients catch up after it anyway. */
  send(text: string): void {
    if (this.greeted) this.socket.send(text);
  }

  /** SignalR's ping keeps the client from giving up; the WebSocket's finds clients that are gone. */
  keepAlive(): void {
    if (!this.heardFrom) return this.drop();
    this.heardFrom = false;
    this.socket.ping();
    this.send(PING_FRAME);
  }

  drop(): void {
    this.socket.terminate();
  }

  private receive(text: string): void {
    const { protocol, version, type, invocationId } = clientMessage.parse(JSON.parse(text));
    if (!this.greeted) {
      this.greeted = protocol === 'json' && version === 1;
      this.socket.send(
        frame(this.greeted ? {} : { error: 'Only protocol json, version 1, is served.' }),
      );
      if (!this.greeted) this.socket.close();
    } else if (type === MESSAGE.close) {
      this.socket.close();
    } else if (invocationId !== undefined) {
      this.send(
        frame({ type: MESSAGE.completion, invocationId, error: 'This hub has no methods.' }),
      );
    }
  }
}
