import axios from 'axios';
import type { z } from 'zod';
import type { Clock } from '@/platform/clock';
import { classifyNetworkError, parseResponse, type HttpResponse } from './responses';
import { runWithTimeout } from './runWithTimeout';

export const API_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  serverUrl: string;
  clock: Clock;
  token?: string;
  /** Cancels every request of this client. */
  signal?: AbortSignal;
  /** Receives the error of each `request`, or null. The request settles after it. */
  onSettled?(error: unknown, request: ApiRequest): Promise<void>;
}

export interface ApiRequest {
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with a slash, and is relative to `serverUrl`. */
  path: string;
  query?: object;
  body?: object;
  headers?: Record<string, string>;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  getUrl(path: string): string {
    return this.options.serverUrl + path;
  }

  getAuthHeaders(): Record<string, string> {
    return this.options.token ? { Authorization: `Bearer ${this.options.token}` } : {};
  }

  /** Returns the response body, validated by `schema`, or throws an ApiError. */
  async request<Body>(schema: z.ZodType<Body>, request: ApiRequest): Promise<Body> {
    try {
      const body = parseResponse(schema, await this.sendRequest(request));
      await this.options.onSettled?.(null, request);
      return body;
    } catch (error) {
      await this.options.onSettled?.(error, request);
      throw error;
    }
  }

  /** Resolves for any HTTP status. */
  sendRequest(request: ApiRequest): Promise<HttpResponse & { headers: Record<string, unknown> }> {
    const timeout = {
      clock: this.options.clock,
      timeoutMs: API_TIMEOUT_MS,
      signals: [this.options.signal, request.signal],
    };
    return runWithTimeout(timeout, async (signal) => {
      try {
        const { status, data, headers } = await axios.request<string>({
          method: request.method,
          url: this.getUrl(request.path),
          params: request.query,
          data: request.body,
          headers: {
            ...this.getAuthHeaders(),
            ...request.headers,
            'Idempotency-Key': request.idempotencyKey,
          },
          responseType: 'text',
          validateStatus: null,
          signal,
        });
        return { status, body: data, headers };
      } catch (error) {
        throw classifyNetworkError(error);
      }
    });
  }
}
