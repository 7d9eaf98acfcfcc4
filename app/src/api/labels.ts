import { emptyResponseSchema } from '@hayloft/contract/entries';
import {
  labellingResultSchema,
  labelListSchema,
  labelSchema,
  type CreateLabelRequest,
  type Label,
  type LabelFields,
  type LabellingRequest,
  type LabellingResult,
} from '@hayloft/contract/labels';
import type { ApiClient } from './ApiClient';

export async function fetchLabels(api: ApiClient): Promise<Label[]> {
  return (await api.request(labelListSchema, { path: '/labels' })).labels;
}

export function createLabel(
  api: ApiClient,
  body: CreateLabelRequest,
  idempotencyKey: string,
): Promise<Label> {
  return api.request(labelSchema, { method: 'POST', path: '/labels', body, idempotencyKey });
}

export function updateLabel(
  api: ApiClient,
  labelId: string,
  body: LabelFields,
  idempotencyKey: string,
): Promise<Label> {
  return api.request(labelSchema, {
    method: 'PATCH',
    path: `/labels/${labelId}`,
    body,
    idempotencyKey,
  });
}

export async function deleteLabel(
  api: ApiClient,
  labelId: string,
  idempotencyKey: string,
): Promise<void> {
  await api.request(emptyResponseSchema, {
    method: 'DELETE',
    path: `/labels/${labelId}`,
    idempotencyKey,
  });
}

export function labelEntries(
  api: ApiClient,
  labelId: string,
  body: LabellingRequest,
  idempotencyKey: string,
): Promise<LabellingResult> {
  return api.request(labellingResultSchema, {
    method: 'PATCH',
    path: `/labels/${labelId}/files`,
    body,
    idempotencyKey,
  });
}
