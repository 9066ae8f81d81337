import { createContext, use } from 'react';

/** In both functions, `onExit` shows whatever follows the client's screens. */
export interface ClientSessionControls {
  /** Ends the session. Call it only for a deliberate action. */
  exitSession: (onExit: () => void) => void;
  /** Asks whether the contractor has the phone, and ends the session if so. */
  requestExit: (onExit?: () => void) => void;
}

export const ClientSessionContext = createContext<ClientSessionControls | null>(null);

export function useClientSession(): ClientSessionControls {
  const controls = use(ClientSessionContext);
  if (!controls) throw new Error('useClientSession must be called inside a ClientSession');
  return controls;
}
