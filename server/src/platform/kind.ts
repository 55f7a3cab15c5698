/**
 * Names a job, a signal or a queued message and fixes the type of its payload. An earlier feature
 * sends it without knowing which later one takes it. Payloads hold ids, never personal text.
 */
export interface Kind<Payload extends object> {
  name: string;
  /** Never set; it only carries the type. */
  payload?: Payload;
}
