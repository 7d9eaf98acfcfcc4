import type { FileEntry } from '@hayloft/contract/entries';
import {
  isJobActive,
  type TranscriptionJob,
  type TranscriptionState,
} from '@hayloft/contract/jobs';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { EntryThumbnail } from '@/components/EntryThumbnail';
import { ProgressBar } from '@/components/ProgressBar';

const STATUS_APPEARANCES = {
  queued: { label: 'Queued', color: 'accentText' },
  running: { label: 'Running', color: 'accentText' },
  done: { label: 'Done', color: 'success' },
  failed: { label: 'Failed', color: 'danger' },
} as const;

interface RecordingCardProps {
  recording: FileEntry;
  state: TranscriptionState;
}

export function RecordingCard({ recording, state }: RecordingCardProps): ReactElement {
  const { job, language } = state;
  const durationSec = job?.durationSec ?? state.durationSec;
  const details = [];
  if (durationSec > 0) details.push(formatLength(durationSec));
  if (language) details.push(`${language} speech model`);

  return (
    <CardRow leading={<EntryThumbnail entry={recording} />} title={recording.name}>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {details.join(' · ')}
      </AppText>
      {job && (
        <AppText variant="label" color={STATUS_APPEARANCES[job.status].color}>
          {formatStatus(job)}
        </AppText>
      )}
      {job && isJobActive(job) && (
        <ProgressBar label="Transcription progress" fraction={job.progress} />
      )}
    </CardRow>
  );
}

function formatStatus({ status, progress }: TranscriptionJob): string {
  const { label } = STATUS_APPEARANCES[status];
  return status === 'running' ? `${label} · ${Math.floor(progress * 100)}%` : label;
}

function formatLength(seconds: number): string {
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
