export interface Haptics {
  /** Plays one short tick where the phone allows it. */
  playTick: () => Promise<void>;
}
