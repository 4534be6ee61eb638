/** The device's own biometric or passcode check. */
export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  /** Resolves false when the check fails or is cancelled. */
  authenticate(reason: string): Promise<boolean>;
}

/** Finds a bundled file by its name without ending; null when it is missing. */
export interface MediaLoader {
  audio(name: string): string | null;
  video(name: string): string | null;
}

export interface SoundPlayer {
  /**
   * Plays the clips in turn, in place of whatever was being said.
   * A clip that cannot be played is reported and skipped.
   */
  speak(uris: string[], onUnplayable?: (uri: string) => void): void;
  playEffect(uri: string): void;
  stop(): void;
  /** Whether the system volume is 0. */
  isMuted(): Promise<boolean>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export type Device = {
  lock: DeviceLock;
  media: MediaLoader;
  sound: SoundPlayer;
  keepAwake: KeepAwake;
  /** Reports keys of a real keyboard, where there is one, until stopped. */
  listenToKeys?: (onKey: (key: string) => void) => () => void;
};

export type SoundEffect = 'effect_right' | 'effect_again' | 'effect_stars';
