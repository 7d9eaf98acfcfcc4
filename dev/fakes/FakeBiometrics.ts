import type { Biometrics } from '@/platform/security';

export class FakeBiometrics implements Biometrics {
  /** Null simulates a phone on which nothing is enrolled. */
  methodName: string | null = 'Face ID';
  recognizesUser = true;

  async getMethodName(): Promise<string | null> {
    return this.methodName;
  }

  async authenticateUser(): Promise<boolean> {
    return this.methodName !== null && this.recognizesUser;
  }
}
