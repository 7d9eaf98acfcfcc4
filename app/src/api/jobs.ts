import {
  conversionJobSchema,
  transcriptionJobSchema,
  transcriptionStateSchema,
  type ConversionJob,
  type TranscriptionJob,
  type TranscriptionState,
} from '@hayloft/contract/jobs';
import type { ApiClient } from './ApiClient';

export function requestConversion(
  api: ApiClient,
  fileId: string,
  idempotencyKey: string,
): Promise<ConversionJob> {
  return api.request(conversionJobSchema, {
    method: 'POST',
    path: '/convert',
    body: { fileId },
    idempotencyKey,
  });
}

export function fetchConversionJob(api: ApiClient, jobId: string): Promise<ConversionJob> {
  return api.request(conversionJobSchema, { path: `/jobs/${jobId}` });
}

export function requestTranscription(api: ApiClient, fileId: string): Promise<TranscriptionJob> {
  return api.request(transcriptionJobSchema, {
    method: 'POST',
    path: '/transcribe',
    body: { fileId },
  });
}

export function fetchTranscriptionJob(api: ApiClient, jobId: string): Promise<TranscriptionJob> {
  return api.request(transcriptionJobSchema, { path: `/jobs/${jobId}` });
}

export function fetchTranscriptionState(
  api: ApiClient,
  fileId: string,
): Promise<TranscriptionState> {
  return api.request(transcriptionStateSchema, { path: `/files/${fileId}/transcription` });
}
