import type { TranscriptionJob } from '@hayloft/contract/jobs';
import type { ReactElement } from 'react';
import { StatusMessage } from '@/components/StatusMessage';

interface JobStatusMessageProps {
  /** Null while a long recording waits for confirmation. A job that is done has no text. */
  job: TranscriptionJob | null;
  isStarting: boolean;
  onStart(): void;
}

export function JobStatusMessage({
  job,
  isStarting,
  onStart,
}: JobStatusMessageProps): ReactElement {
  switch (job?.status) {
    case undefined:
      return (
        <StatusMessage
          icon="warning-outline"
          title="This is a long recording"
          message="Recordings over 30 minutes may fail to transcribe. If this one does, split it into shorter parts."
          action={{ label: 'Transcribe anyway', isBusy: isStarting, onPress: onStart }}
        />
      );
    case 'queued':
    case 'running':
      return (
        <StatusMessage
          icon={job.status === 'queued' ? 'time-outline' : 'mic-outline'}
          title={job.status === 'queued' ? 'Waiting for your server' : 'Turning speech into text'}
          message="You can leave this screen. The transcript will be here when it's ready."
        />
      );
    case 'done':
      return (
        <StatusMessage
          icon="volume-mute-outline"
          title="No speech was found"
          message="This recording is silent, or has only music or noise."
        />
      );
    case 'failed':
      return (
        <StatusMessage
          icon="alert-circle-outline"
          title="Couldn't transcribe this"
          message={`${job.error}\n\nIf the recording is long, split it into shorter parts and transcribe each one.`}
          action={{ label: 'Retry', isBusy: isStarting, onPress: onStart }}
        />
      );
  }
}
