import { access, constants } from 'node:fs/promises';
import { z } from 'zod';
import type { RoutePlugin } from '../http/types';

const healthSchema = z.object({ status: z.literal('ok') });

export const registerHealthRoutes: RoutePlugin = async (server, { pool, contentStore }) => {
  server.get(
    '/health',
    { config: { isPublic: true }, logLevel: 'warn', schema: { response: { 200: healthSchema } } },
    async () => {
      await pool.query('select 1');
      await access(contentStore.contentDirectory, constants.W_OK);
      return { status: 'ok' as const };
    },
  );
};
