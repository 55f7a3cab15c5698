import { Socket } from 'node:net';
import NodeWebSocket from 'ws';

/**
 * Real `fetch` and `WebSocket` behind a signal that a test can cut. Without signal, requests fail
 * and sockets drop every message in both directions but emit no `close`, as in a dead zone.
 */
export function createNetwork() {
  const sockets = new Set();
  let hasSignal = true;

  class WebSocket extends NodeWebSocket {
    isDead = !hasSignal;

    constructor(url) {
      // Without signal the handshake goes to a TCP socket that is never connected.
      super(url, hasSignal ? {} : { createConnection: () => new Socket() });
      sockets.add(this);
    }

    emit(eventName, ...args) {
      return !this.isDead && super.emit(eventName, ...args);
    }

    send(data) {
      if (!this.isDead) super.send(data);
    }
  }

  function cutSignal() {
    hasSignal = false;
    for (const socket of sockets) socket.isDead = true;
  }

  return {
    WebSocket,
    fetch: (url, init) =>
      hasSignal ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    cutSignal,
    hasSignal: () => hasSignal,
    /** Sockets opened before this call stay dead. */
    restoreSignal: () => void (hasSignal = true),
    hasWorkingSocket: () => [...sockets].some(({ isDead }) => !isDead),
    dispose() {
      cutSignal();
      for (const socket of sockets) socket.terminate();
    },
  };
}
