import { once } from 'node:events';
import { Socket } from 'node:net';
import NodeWebSocket from 'ws';

/**
 * Real `fetch` and `WebSocket` behind a signal that a test can cut. Without signal, requests fail
 * and sockets drop every message in both directions but emit no `close`, as in a dead zone.
 */
export function createNetwork() {
  const sockets = new Set();
  let hasSignal = true;
  let replyToDrop;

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

  async function fetchWithSignal(url, init) {
    if (!hasSignal) throw new TypeError('Network request failed');
    if (!replyToDrop || !new URL(url).pathname.endsWith(replyToDrop.pathSuffix))
      return fetch(url, init);
    const { onHandled } = replyToDrop;
    replyToDrop = undefined;
    cutSignal();
    onHandled(await fetch(url, init));
    await once(init.signal, 'abort');
    throw init.signal.reason;
  }

  return {
    WebSocket,
    fetch: fetchWithSignal,
    cutSignal,
    /** The next request to `pathSuffix` arrives but gets no reply. Resolves once it is handled. */
    cutSignalBeforeReply: (pathSuffix) =>
      new Promise((onHandled) => (replyToDrop = { pathSuffix, onHandled })),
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
