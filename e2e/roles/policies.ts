export const CALLERS = [
  'anonymous',
  'unrelated',
  'viewer',
  'commenter',
  'editor',
  'owner',
] as const;

/**
 * `ok` is any status below 300, and `omitted` is such a response that leaves the protected item out.
 * `leaked` is an error response that holds a protected name or text.
 */
export type Outcome = 'ok' | 'omitted' | 'leaked' | number;

/** Each policy holds the expected outcomes in the order of CALLERS. */
export const POLICIES = {
  /** The route needs no credential, or its URL is one. */
  public: ['ok', 'ok', 'ok', 'ok', 'ok', 'ok'],
  signedIn: [401, 'ok', 'ok', 'ok', 'ok', 'ok'],
  viewer: [401, 404, 'ok', 'ok', 'ok', 'ok'],
  commenter: [401, 404, 403, 'ok', 'ok', 'ok'],
  editor: [401, 404, 403, 403, 'ok', 'ok'],
  owner: [401, 404, 403, 403, 403, 'ok'],
  /** The item is the owner's, and nobody else can see that it exists. */
  private: [401, 404, 404, 404, 404, 'ok'],
  listedForViewer: [401, 'omitted', 'ok', 'ok', 'ok', 'ok'],
  listedForInvitee: [401, 'omitted', 'ok', 'ok', 'ok', 'omitted'],
  listedForOwner: [401, 'omitted', 'omitted', 'omitted', 'omitted', 'ok'],
} satisfies Record<string, Outcome[]>;
