import { z } from 'zod';
import { MAX_IDS_PER_REQUEST } from './limits';

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_IDS_PER_REQUEST, `must hold at most ${MAX_IDS_PER_REQUEST} ids`);

export const idParamsSchema = z.object({ id: idSchema });
