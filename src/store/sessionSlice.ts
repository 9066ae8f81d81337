import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../domain/profile/profile';
import type { Settings } from '../domain/profile/settings';
import type { Language } from '../domain/text/language';

interface ReadySession {
  /** "needsPermissions" is the step between Setup and the job list. */
  status: 'ready' | 'needsPermissions';
  settings: Settings;
  keyFingerprint: string;
}

export type Session =
  | { status: 'loading' }
  | { status: 'failed'; userMessage: string }
  /** The keys and the job files are intact, but the key-value store rejects reads. */
  | { status: 'settingsUnreadable' }
  /** Job data is stored, but its key is not. */
  | { status: 'keyMissing' }
  /** The stored private key does not match the stored public key. */
  | { status: 'signingKeyInvalid' }
  /** A new install, or lost settings. Keys and jobs may exist. */
  | { status: 'needsSetup' }
  | ReadySession;

function getReadySession(session: Session): ReadySession {
  if ('settings' in session) return session;
  throw new Error(`The session has no settings while its status is ${session.status}`);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): Session => ({ status: 'loading' }),
  reducers: {
    launchStarted: (): Session => ({ status: 'loading' }),
    sessionChanged: (_session, action: PayloadAction<Session>) => action.payload,
    permissionsReviewed: (session): Session => ({ ...getReadySession(session), status: 'ready' }),
    settingsSaved: (session, action: PayloadAction<Settings>): Session => ({
      ...getReadySession(session),
      settings: action.payload,
    }),
  },
  selectors: {
    selectSession: (session): Session => session,
    selectSettings: (session): Settings => getReadySession(session).settings,
    selectProfile: (session): Profile => getReadySession(session).settings.profile,
    selectAppLanguage: (session): Language | null =>
      'settings' in session ? session.settings.appLanguage : null,
    selectIsLockOn: (session): boolean => 'settings' in session && session.settings.isLockOn,
    selectKeyFingerprint: (session): string => getReadySession(session).keyFingerprint,
  },
});

export const { launchStarted, sessionChanged, permissionsReviewed, settingsSaved } =
  sessionSlice.actions;
export const {
  selectSession,
  selectSettings,
  selectProfile,
  selectAppLanguage,
  selectIsLockOn,
  selectKeyFingerprint,
} = sessionSlice.selectors;
