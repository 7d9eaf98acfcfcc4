import {
  isJobActive,
  LONG_RECORDING_SECONDS,
  type TranscriptionJob,
  type TranscriptionState,
} from '@hayloft/contract/jobs';
import { useCallback, useEffect, useState } from 'react';
import { fetchTranscriptionJob, fetchTranscriptionState, requestTranscription } from '@/api/jobs';
import { pollJob, waitForPollInterval } from '@/services/jobs/pollJob';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';
import { getUserMessage } from '@/utils/errors';

/** Loads the newest job of a recording. Without one, it starts one unless the recording is long. */
export function useTranscriptionState(fileId: string): RequestState<TranscriptionState> {
  const { api } = useSession();
  const loadState = useCallback(async () => {
    const state = await fetchTranscriptionState(api, fileId);
    if (state.job || state.durationSec > LONG_RECORDING_SECONDS) return state;
    return { ...state, job: await requestTranscription(api, fileId) };
  }, [api, fileId]);
  return useRequest(loadState);
}

/** Follows `initialJob`, and each job that `submission` starts, until it is done or failed. */
export function useTranscriptionJob(
  fileId: string,
  initialJob: TranscriptionJob | null,
): { job: TranscriptionJob | null; submission: AsyncAction<[]> } {
  const { api, platform } = useSession();
  const [job, setJob] = useState(initialJob);
  const submission = useAsyncAction(async () => setJob(await requestTranscription(api, fileId)));
  const activeJobId = job && isJobActive(job) ? job.id : null;

  useEffect(() => {
    if (!activeJobId) return undefined;
    const { clock } = platform;
    const controller = new AbortController();
    const { signal } = controller;
    const fetchJob = (): Promise<TranscriptionJob> => fetchTranscriptionJob(api, activeJobId);
    waitForPollInterval(clock, signal)
      .then(() => pollJob<TranscriptionJob>({ clock, signal, fetchJob, onProgress: setJob }))
      .then(setJob, (error: unknown) => {
        if (signal.aborted) return;
        setJob(
          (previousJob) =>
            previousJob && { ...previousJob, status: 'failed', error: getUserMessage(error) },
        );
      });
    return () => controller.abort();
  }, [api, platform, activeJobId]);

  return { job, submission };
}
