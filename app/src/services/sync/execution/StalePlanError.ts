/** The precondition of an operation no longer holds. The next plan accounts for the change. */
export class StalePlanError extends Error {
  constructor(path: string) {
    super(`${path} has changed since the scan`);
  }
}
