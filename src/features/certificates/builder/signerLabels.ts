import { defineMessage } from '../../../domain/text/translation';

export const SIGNER_LABELS = {
  contractor: {
    name: defineMessage('Contractor'),
    sign: defineMessage('Sign as contractor'),
    signAgain: defineMessage('Sign again as contractor'),
  },
  client: {
    name: defineMessage('Client'),
    sign: defineMessage('Hand to client'),
    signAgain: defineMessage('Hand to client again'),
  },
};
