import { MAX_PASSWORD_ATTEMPTS, PASSWORD_ATTEMPT_WINDOW_MINUTES } from '@hayloft/contract/limits';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RequestError } from '../errors';

/** Limits wrong passwords per subject (an account or a link) and client address. */
export class PasswordAttemptLimiter {
  private readonly limiter = new RateLimiterMemory({
    points: MAX_PASSWORD_ATTEMPTS,
    duration: PASSWORD_ATTEMPT_WINDOW_MINUTES * 60,
  });

  /** Counts the attempt before `verifyPassword` runs, so parallel requests cannot pass the limit. */
  async runAttempt(
    subject: string,
    clientAddress: string,
    verifyPassword: () => Promise<boolean>,
  ): Promise<boolean> {
    const key = `${clientAddress} ${subject}`;
    const { consumedPoints, msBeforeNext } = await this.limiter.penalty(key);
    if (consumedPoints > MAX_PASSWORD_ATTEMPTS) {
      throw new RequestError(
        'too_many_attempts',
        `Too many wrong passwords (the limit is ${MAX_PASSWORD_ATTEMPTS}). Try again in ${Math.ceil(msBeforeNext / 60_000)} min.`,
      );
    }

    const isValid = await verifyPassword();
    if (isValid) await this.limiter.delete(key);
    return isValid;
  }
}
