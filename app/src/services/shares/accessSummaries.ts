import type { Role } from '@hayloft/contract/roles';
import type { Person, ShareDetail } from '@hayloft/contract/shares';

/** One person's shares on a selection, or on one folder above it. */
export interface AccessSummary {
  key: string;
  person: Person;
  inheritedFrom: string | null;
  /** Null when the shares have different roles. */
  role: Role | null;
  shares: ShareDetail[];
}

/** Lists direct access before inherited access. */
export function summarizeAccess(shares: ShareDetail[]): AccessSummary[] {
  const summaries = new Map<string, AccessSummary>();
  for (const share of shares) {
    const { invitee: person, inheritedFrom, role } = share;
    const key = inheritedFrom === null ? person.userId : share.id;
    const summary = summaries.get(key) ?? { key, person, inheritedFrom, role, shares: [] };
    summary.shares.push(share);
    if (summary.role !== role) summary.role = null;
    summaries.set(key, summary);
  }
  return [...summaries.values()].sort(
    (left, right) => Number(left.inheritedFrom !== null) - Number(right.inheritedFrom !== null),
  );
}
