import { RequestError } from '../errors';
import type { RoutePlugin } from '../http/types';
import { EventService } from './EventService';

export const registerEventRoutes: RoutePlugin = async (server, context) => {
  const events = new EventService(context);
  await events.start();
  server.addHook('preClose', () => events.stop());

  server.route({
    method: 'GET',
    url: '/events',
    wsHandler: (socket, request) => events.addSocket(request.session, socket),
    handler() {
      throw new RequestError(
        'invalid_request',
        '/events is a WebSocket. A proxy must forward the Upgrade and Connection headers.',
      );
    },
  });
};
