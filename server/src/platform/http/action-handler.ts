import type { Caller, Context } from '../context.ts';

type Action<Body> = (context: Context, caller: Caller, id: string, body: Body) => Promise<void>;

interface ActionRequest<Body> {
  caller: Caller;
  params: { id: string };
  body: Body;
}

/** A route handler that applies `action` to the row `params.id`, then responds with `readRow`. */
export function createActionHandler<Body, Row>(
  context: Context,
  action: Action<Body>,
  readRow: (context: Context, caller: Caller, id: string) => Promise<Row>,
): (request: ActionRequest<Body>) => Promise<Row> {
  return async ({ caller, params, body }) => {
    await action(context, caller, params.id, body);
    return readRow(context, caller, params.id);
  };
}
