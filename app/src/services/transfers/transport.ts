import type { ApiClient } from '@/api/ApiClient';
import { createConnectionError } from '@/api/ApiError';
import { runWithTimeout } from '@/api/runWithTimeout';
import type { TransportRequest } from '@/platform/files';
import type { Platform } from '@/platform/Platform';

/** Allows for a proxy that buffers a whole chunk, and for the fsync of a large file. */
const INACTIVITY_TIMEOUT_MS = 60_000;

export interface TransferEnvironment {
  platform: Pick<Platform, 'clock' | 'createUuid' | 'fileSystem' | 'fileTransport'>;
  api: ApiClient;
  /** Holds chunks in flight. Emptied at the start of each session. */
  stagingDirectory: string;
}

/** One attempt at one transfer. */
export interface TransferAttempt {
  signal: AbortSignal;
  /** The number of attempts since the last progress that failed while the server was reachable. */
  failureCount: number;
  isRetry: boolean;
  continuesWhenSuspended: boolean;
  onProgress(transferredBytes: number): void;
  /** Reports that the first `offset` bytes need not be transferred again. */
  onOffsetConfirmed(offset: number): void;
}

type RequestControl = Pick<TransportRequest, 'continuesWhenSuspended' | 'signal' | 'onProgress'>;

/** Runs the native request for the chunk at `offset`, with a timeout on inactivity. */
export function runChunkRequest<Result>(
  { platform }: TransferEnvironment,
  attempt: TransferAttempt,
  offset: number,
  sendRequest: (control: RequestControl) => Promise<Result>,
): Promise<Result> {
  const { continuesWhenSuspended } = attempt;
  attempt.onOffsetConfirmed(offset);
  const timeout = {
    clock: platform.clock,
    timeoutMs: INACTIVITY_TIMEOUT_MS,
    signals: [attempt.signal],
  };
  return runWithTimeout(timeout, async (signal, restartTimeout) => {
    function onProgress(byteCount: number): void {
      if (signal.aborted) return;
      restartTimeout();
      attempt.onProgress(offset + byteCount);
    }
    try {
      return await sendRequest({ continuesWhenSuspended, signal, onProgress });
    } catch {
      throw createConnectionError('unreachable');
    }
  });
}
