import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { useDevice } from '../../device/context.ts';
import { isRefusal } from '../../sync/errors.ts';
import { useConfig } from '../../sync/use-config.ts';

type SendWithAuthentication = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

/** Sends a request and, if the bank requires 3-D Secure, runs the challenge and sends it again. */
export function useCardAuthentication(): SendWithAuthentication {
  const { cardEntry } = useDevice();
  const { cardFormKey } = useConfig();
  return async (sendRequest) => {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isRefusal(error, cardRefusals.authentication_required) || !cardFormKey) throw error;
      const clientSecret = String(error.details.clientSecret);
      if (!(await cardEntry.authenticate({ clientSecret, cardFormKey }))) throw error;
      return sendRequest();
    }
  };
}
