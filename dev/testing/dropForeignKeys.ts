import type { Pool } from 'pg';

/** Lets a test replace rows as a restore from a backup does. Needs no superuser. */
export async function dropForeignKeys(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ statement: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as statement
     from pg_constraint
     where contype = 'f' and confrelid in ('entries'::regclass, 'versions'::regclass)`,
  );
  for (const { statement } of rows) await pool.query(statement);
}
