import { onTestFinished } from 'vitest';

/** Starts a loopback service that stops when the current test ends. */
export async function forThisTest(start) {
  const service = await start();
  onTestFinished(() => service.stop());
  return service;
}
