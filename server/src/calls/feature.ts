import { maskedCallRoute } from '@resort-taxi/domain/contract/calls.ts';
import type { Feature } from '../platform/feature.ts';
import { prepareMaskedCall } from './prepare-call.ts';

export const calls: Feature = {
  wire({ context, serve }) {
    serve(maskedCallRoute, async ({ caller, params }) => ({
      number: await prepareMaskedCall(context, caller, params.id),
    }));
  },
};
