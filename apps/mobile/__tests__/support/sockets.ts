import { EventEmitter } from 'node:events';

const openSockets = new Set<FakeSocket>();

/** Stands in for a Socket.IO client. It receives only what a test emits, `connect` included. */
class FakeSocket extends EventEmitter {
  constructor(readonly path: string) {
    super();
    this.connect();
  }

  connect() {
    openSockets.add(this);
  }

  disconnect() {
    openSockets.delete(this);
  }

  off() {
    return this.removeAllListeners();
  }
}

export const io = (url: string) => new FakeSocket(new URL(url).pathname);

/** Delivers a server event to the stream at `path`, such as `/me/stream`. */
export function emitStreamEvent(path: string, event: string, payload?: unknown): void {
  const sockets = [...openSockets].filter((socket) => socket.path === path);
  if (sockets.length === 0) throw new Error(`No socket is open at ${path}`);
  sockets.forEach((socket) => socket.emit(event, payload));
}
