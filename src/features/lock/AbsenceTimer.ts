import { MS_PER_MINUTE } from '../../domain/time';
import type { AppState } from '../../services/appLock';

export const GRACE_PERIOD_MINUTES = {
  background: 1,
  // Long enough to write a message. Android cannot tell when the user leaves from a composer.
  inactive: 15,
};

/** Decides from app state changes whether the user was away for longer than the grace period. */
export class AbsenceTimer {
  private absence: { startTimeMs: number; deadlineMs: number } | null = null;

  /** Returns true when `appState` ends an absence after which the app must lock. */
  recordAppState(appState: AppState, timeMs: number): boolean {
    const { startTimeMs = timeMs, deadlineMs = Infinity } = this.absence ?? {};
    if (appState === 'active') {
      this.absence = null;
      // A clock that was set back must not extend the grace period.
      return timeMs >= deadlineMs || timeMs < startTimeMs;
    }
    const stateDeadlineMs = timeMs + GRACE_PERIOD_MINUTES[appState] * MS_PER_MINUTE;
    this.absence = { startTimeMs, deadlineMs: Math.min(deadlineMs, stateDeadlineMs) };
    return false;
  }
}
