import type { Database } from '../database/connection';
import { listLexemes } from './lexemes';
import { saveLexemes } from './repository';

/** PostgreSQL limits the lexemes of one tsvector to 1 MiB: about 100,000 different words. */
const MAX_LEXEME_BYTES = 1_000_000;

/** Makes `storageKey` searchable by the words of `passages`, in place of its previous words. */
export async function indexContentText(
  database: Database,
  storageKey: string,
  passages: Iterable<string> | AsyncIterable<string>,
): Promise<void> {
  await saveLexemes(database, storageKey, [...(await collectLexemes(passages))]);
}

async function collectLexemes(
  passages: Iterable<string> | AsyncIterable<string>,
): Promise<Set<string>> {
  const lexemes = new Set<string>();
  let byteCount = 0;
  for await (const passage of passages) {
    for (const lexeme of listLexemes(passage)) {
      if (lexemes.has(lexeme)) continue;
      byteCount += Buffer.byteLength(lexeme);
      if (byteCount > MAX_LEXEME_BYTES) return lexemes;
      lexemes.add(lexeme);
    }
  }
  return lexemes;
}
