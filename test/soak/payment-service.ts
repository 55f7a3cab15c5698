import { createPaymentStandIn } from '@resort-taxi/dev/stand-ins/payments.ts';
import Fastify from 'fastify';

export const INJECTED_FAULT = 'Injected payment fault';

const FAULT_PROBABILITY = 0.15;
/** Longer than a job's lease and a request's deadline, so that a retry overtakes the stalled call. */
const MAX_STALL_SECONDS = 150;
const faults = ['failure', 'lost reply', 'stalled request', 'stalled reply'];
const remoteMethods = [
  'createCustomer',
  'saveCard',
  'authorize',
  'checkAuthorization',
  'capture',
  'release',
  'refund',
  'checkRefund',
];

/** The `PaymentProvider` of a server process. */
export function createPaymentClient(url) {
  async function callMethod(method, request) {
    const response = await fetch(`${url}/${method}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    const { result, message } = await response.json();
    if (!response.ok) throw new Error(message);
    return result;
  }
  const methods = remoteMethods.map((name) => [name, (request) => callMethod(name, request)]);
  return { cardFormKey: 'stand-in', ...Object.fromEntries(methods) };
}

/** Serves the payment stand-in with faults. Its state is in this process and outlives the servers. */
export async function startPaymentService({ clock, random, journal }) {
  const standIn = createPaymentStandIn();
  const http = Fastify({ forceCloseConnections: true });
  const service = { standIn, hasFaults: true, stalledCount: 0, stop: () => http.close() };
  let faultCount = 0;

  function chooseFault() {
    if (!service.hasFaults || !random.bernoulli(FAULT_PROBABILITY)) return null;
    const fault = faults[faultCount++ % faults.length];
    journal.countFault(`payment ${fault}`);
    return fault;
  }

  async function stallCall() {
    service.stalledCount++;
    await clock.sleep(random.integer(1, MAX_STALL_SECONDS));
    service.stalledCount--;
  }

  http.post('/:method', async ({ params, body }) => {
    const fault = chooseFault();
    if (fault === 'failure') throw new Error(INJECTED_FAULT);
    if (fault === 'stalled request') await stallCall();
    const result = await standIn[params.method](body);
    if (fault === 'stalled reply') await stallCall();
    if (fault === 'lost reply') throw new Error(INJECTED_FAULT);
    return { result };
  });
  service.url = await http.listen({ host: '127.0.0.1', port: 0 });
  return service;
}
