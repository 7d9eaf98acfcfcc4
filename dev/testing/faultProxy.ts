import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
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
  /**
   * Decides the fate of each request. Returning nothing forwards it. An open WebSocket is cut if
   * its request now gets `reset`, and goes silent if it gets `hang`.
   */
  setFaults(getFault: (request: ProxiedRequest) => Fault | false | undefined): void;
  clearFaults(): void;
}

const SUB_PATH = '/drive';

/** A reverse proxy that serves `targetUrl` below a sub-path, and injects failures. */
export async function startFaultProxy(targetUrl: string): Promise<FaultProxy> {
  const requests: ProxiedRequest[] = [];
  let getFault: Parameters<FaultProxy['setFaults']>[0] | undefined;
  const tunnels = new Map<Duplex, { request: ProxiedRequest; upstream?: Duplex }>();

  function receiveRequest({ method = '', url = '', headers }: IncomingMessage) {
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
    return { proxiedRequest, fault };
  }

  const server = createServer((request, response) => {
    const { proxiedRequest, fault } = receiveRequest(request);
    if (fault === 'reset') {
      request.socket.destroy();
    } else if (typeof fault === 'object') {
      const body = typeof fault.body === 'string' ? fault.body : JSON.stringify(fault.body);
      request.resume().on('end', () => response.writeHead(fault.status).end(body));
    } else if (fault !== 'hang') {
      forwardRequest(targetUrl + proxiedRequest.path, request, response, fault === 'dropResponse');
    }
  });

  server.on('upgrade', (incomingRequest, socket) => {
    const { proxiedRequest: request, fault } = receiveRequest(incomingRequest);
    socket.on('error', () => socket.destroy()).on('close', () => tunnels.delete(socket));
    const upstream = fault ? undefined : forwardUpgrade(targetUrl, request, socket);
    tunnels.set(socket, { request, upstream });
    if (fault && fault !== 'hang') socket.destroy();
  });

  const { url, stop } = await listenOnLoopback(server);
  return {
    url: url + SUB_PATH,
    stop() {
      for (const socket of tunnels.keys()) socket.destroy();
      return stop();
    },
    requests,
    setFaults(getNextFault) {
      getFault = getNextFault;
      for (const [socket, { request, upstream }] of tunnels) {
        const fault = getFault(request);
        if (fault === 'reset') socket.destroy();
        if (fault === 'hang') upstream?.pause();
      }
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

/** Repeats the upgrade request to `targetUrl`, and joins the two connections. Returns the new one. */
function forwardUpgrade(targetUrl: string, request: ProxiedRequest, socket: Duplex): Duplex {
  const { hostname, port } = new URL(targetUrl);
  const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
  upstream.write([`GET ${request.path} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, upstream, () => socket.destroy());
  pipeline(upstream, socket, () => upstream.destroy());
  return upstream;
}
