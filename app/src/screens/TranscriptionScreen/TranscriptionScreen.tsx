import type { FileEntry } from '@hayloft/contract/entries';
import type { TranscriptionState } from '@hayloft/contract/jobs';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { StackHeader } from '@/components/Header';
import { LoadStatus } from '@/components/LoadStatus';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useTranscriptionJob, useTranscriptionState } from '@/hooks/jobs/useTranscription';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { JobStatusMessage } from './JobStatusMessage';
import { RecordingCard } from './RecordingCard';
import { Transcript } from './Transcript';

export function TranscriptionScreen({ route }: ScreenProps<'Transcription'>): ReactElement {
  const { recording } = route.params;
  const { data: state, error, reloadData } = useTranscriptionState(recording.id);
  return (
    <Screen>
      <StackHeader title="Transcription" />
      {state ? (
        <TranscriptionContent recording={recording} state={state} />
      ) : (
        <ScrollContent>
          <LoadStatus error={error} onRetry={reloadData} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function TranscriptionContent({
  recording,
  state,
}: {
  recording: FileEntry;
  state: TranscriptionState;
}): ReactElement {
  const { job, submission } = useTranscriptionJob(recording.id, state.job);
  const isOnline = useIsOnline();
  const card = <RecordingCard recording={recording} state={{ ...state, job }} />;
  if (job?.text) return <Transcript recording={recording} text={job.text} header={card} />;

  return (
    <ScrollContent>
      {card}
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You're offline. This updates when your server can be reached."
        />
      )}
      {submission.errorMessage !== null && (
        <Banner icon="alert-circle-outline" isError message={submission.errorMessage} />
      )}
      <JobStatusMessage
        job={job}
        isStarting={submission.isPending}
        onStart={submission.runAction}
      />
    </ScrollContent>
  );
}
