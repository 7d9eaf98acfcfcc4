import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { listenOnLoopback, type LoopbackServer } from './loopback';

/** `reset` drops the request, `hang` never answers, and `dropResponse` loses the server's reply. */
export type Fault = 'reset' | 'hang' | 'dropResponse' | { status: number; body: string | object };

export interface ProxiedRequest {
  method: string;
  path: string;
  bodyBytes: number;
  headers: IncomingMessage['headers'];
}

export interface FaultProxy extends LoopbackServer {
  requests: ProxiedRequest[];
  /** Decides the fate of each request. Returning nothing forwards it. */
  setFaults(getFault: (request: ProxiedRequest) => Fault | false | undefined): void;
  clearFaults(): void;
}

const SUB_PATH = '/drive';

/** A reverse proxy that serves `targetUrl` below a sub-path, and injects failures. */
export async function startFaultProxy(targetUrl: string): Promise<FaultProxy> {
  const requests: ProxiedRequest[] = [];
  let getFault: Parameters<FaultProxy['setFaults']>[0] | undefined;

  const server = createServer((request, response) => {
    const { method = '', url = '', headers } = request;
    const proxiedRequest = {
      method,
      headers,
      path: url.slice(SUB_PATH.length),
      bodyBytes: Number(headers['content-length'] ?? 0),
    };
    requests.push(proxiedRequest);
    const fault = url.startsWith(SUB_PATH)
      ? getFault?.(proxiedRequest)
      : { status: 404, body: '<h1>Not found</h1>' };

    if (fault === 'reset') {
      request.socket.destroy();
    } else if (typeof fault === 'object') {
      const body = typeof fault.body === 'string' ? fault.body : JSON.stringify(fault.body);
      request.resume().on('end', () => response.writeHead(fault.status).end(body));
    } else if (fault !== 'hang') {
      forwardRequest(targetUrl + proxiedRequest.path, request, response, fault === 'dropResponse');
    }
  });

  const { url, stop } = await listenOnLoopback(server);
  return {
    url: url + SUB_PATH,
    stop,
    requests,
    setFaults(getNextFault) {
      getFault = getNextFault;
    },
    clearFaults() {
      getFault = undefined;
    },
  };
}

function forwardRequest(
  url: string,
  request: IncomingMessage,
  response: ServerResponse,
  dropsResponse: boolean,
): void {
  const upstreamRequest = sendRequest(url, {
    method: request.method,
    headers: request.headers,
    agent: false,
  });
  upstreamRequest.on('response', (upstreamResponse) => {
    if (dropsResponse) response.destroy();
    else
      upstreamResponse.pipe(
        response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers),
      );
  });
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}
