const TERMINAL_INTERVAL_MS = 200;
const LOG_INTERVAL_MS = 10_000;

/** Reports progress on standard error: in place on a terminal, and line by line in a log. */
export class ProgressReporter {
  private completedCount = 0;
  private lastReportMs = Date.now();

  constructor(
    private readonly label: string,
    private readonly totalCount: number,
  ) {}

  addCompleted(count: number): void {
    this.completedCount += count;
    const { isTTY } = process.stderr;
    const isComplete = this.completedCount >= this.totalCount;
    const isDue =
      Date.now() - this.lastReportMs >= (isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS);
    if (!isComplete && !isDue) return;
    this.lastReportMs = Date.now();
    const lineEnding = isTTY && !isComplete ? '\r' : '\n';
    process.stderr.write(
      `${this.label}: ${this.completedCount} of ${this.totalCount}${lineEnding}`,
    );
  }
}
