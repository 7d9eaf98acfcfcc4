import type { TestUser } from '@hayloft/dev/testing/TestUser';
import type { AxiosResponse } from 'axios';
import type { Drive } from './createDrive';
import type { POLICIES } from './policies';

export interface RouteRequest {
  /** The value of the route's path parameter. */
  parameter?: string;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  /** Text without which a successful response counts as `omitted`. */
  expectedText?: string;
  /** Replaces the request that the other fields describe. */
  sendRequest?(caller: TestUser): Promise<Pick<AxiosResponse, 'status' | 'data'>>;
}

/** `prepareRequest` runs once per caller. It gets a signed-in `caller` for the anonymous one too. */
type RouteCase = [
  policy: keyof typeof POLICIES,
  prepareRequest?: (drive: Drive, caller: TestUser) => RouteRequest | Promise<RouteRequest>,
];

/** Keyed by method and route pattern. */
export type RouteTable = Record<string, RouteCase>;
