import type { ServerContext } from '@hayloft/server/context';
import type { SeedUsers } from './SeedUser';

export async function seedPreviewFiles(_users: SeedUsers, _context: ServerContext): Promise<void> {}
