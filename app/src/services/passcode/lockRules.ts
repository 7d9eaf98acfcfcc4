export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
export const MAX_FAILED_ATTEMPTS = 5;
export const BLOCK_DURATION_MS = 60_000;

const MINUTE_MS = 60_000;
/** The system file browser does not report when browsing ends. */
const IMMEDIATE_PROVIDER_DURATION_MS = 60_000;
/** Some Android phones resume the app just after their biometric prompt has unlocked it. */
const IMMEDIATE_RESUME_DURATION_MS = 1000;

/** 0 requires the passcode on every open. */
export const REAUTH_MINUTES = [0, 1, 5, 15, 60] as const;
export type ReauthMinutes = (typeof REAUTH_MINUTES)[number];

export interface LockTiming {
  reauthMinutes: ReauthMinutes;
  /** Epoch milliseconds. Null once the lock was found due, so that no clock change undoes it. */
  lastUnlockAt: number | null;
}

/** Epoch milliseconds, both ends included. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the interval in which the system file browser may read the drive, or null for none. */
export function getUnlockInterval({
  reauthMinutes,
  lastUnlockAt,
}: LockTiming): TimeInterval | null {
  if (lastUnlockAt === null) return null;
  const durationMs = reauthMinutes * MINUTE_MS || IMMEDIATE_PROVIDER_DURATION_MS;
  return { startMs: lastUnlockAt, endMs: lastUnlockAt + durationMs };
}

export function isInInterval(timeMs: number, interval: TimeInterval | null): boolean {
  return interval !== null && interval.startMs <= timeMs && timeMs <= interval.endMs;
}

/** Returns true when returning to the app at `timeMs` requires the passcode. */
export function isLockDue({ reauthMinutes, lastUnlockAt }: LockTiming, timeMs: number): boolean {
  if (lastUnlockAt === null) return true;
  const durationMs = reauthMinutes * MINUTE_MS || IMMEDIATE_RESUME_DURATION_MS;
  return !isInInterval(timeMs, { startMs: lastUnlockAt, endMs: lastUnlockAt + durationMs });
}

export function isValidPasscode(passcode: string): boolean {
  return new RegExp(`^[0-9]{${MIN_PASSCODE_LENGTH},${MAX_PASSCODE_LENGTH}}$`).test(passcode);
}
