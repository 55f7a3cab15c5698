import { LIVE_PATH } from '@resort-taxi/domain/contract/live.ts';
import WebSocket from 'ws';

/** A socket that reconnects as the app's does. It records every `seq` received, duplicates included. */
export function connectLiveClient({ network, clock, random }, token) {
  const receivedSeqs = [];
  let socket;

  function sendMessage(message) {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function receiveMessage(data) {
    const { type, seq, alert } = JSON.parse(data.toString());
    if (type === 'ready' || seq === undefined) return;
    receivedSeqs.push(seq);
    if (alert) sendMessage({ type: 'ack', seq });
  }

  const scheduleReconnect = () => void clock.sleep().then(connect);

  function connect() {
    const urls = network.listServerUrls();
    if (urls.length === 0) return scheduleReconnect();
    socket = new WebSocket(random.choice(urls).replace('http', 'ws') + LIVE_PATH);
    socket.on('open', () => sendMessage({ type: 'hello', token, after: receivedSeqs.at(-1) ?? 0 }));
    socket.on('message', receiveMessage);
    // Every error is followed by `close`.
    socket.on('error', () => {});
    socket.on('close', scheduleReconnect);
  }

  connect();
  return { receivedSeqs, sendMessage, dropConnection: () => socket?.terminate() };
}
