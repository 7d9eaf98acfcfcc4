import { foldText, getSearchTerms } from '@hayloft/contract/search';
import type { Person, RecentInvitee } from '@hayloft/contract/shares';
import type { Database } from '../database/connection';
import { listPeople, listRecentInviteeRows } from './peopleRepository';

const MAX_RESULT_COUNT = 20;

/** Finds other accounts whose name or username holds every word of `query`. */
export async function searchPeople(
  database: Database,
  userId: string,
  query: string,
): Promise<Person[]> {
  const terms = getSearchTerms(query);
  function isMatch({ displayName, username }: Person): boolean {
    const text = foldText(`${displayName} ${username}`);
    return terms.every((term) => text.includes(term));
  }
  const people = await listPeople(database);
  return people
    .filter((person) => person.userId !== userId && isMatch(person))
    .slice(0, MAX_RESULT_COUNT);
}

export async function listRecentInvitees(
  database: Database,
  userId: string,
): Promise<RecentInvitee[]> {
  const rows = await listRecentInviteeRows(database, userId);
  return rows.map((row) => ({ ...row, lastSharedAt: row.lastSharedAt.toISOString() }));
}
