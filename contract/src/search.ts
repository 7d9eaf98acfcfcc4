import { z } from 'zod';
import { entryPageSchema, pageQuerySchema, pathSegmentSchema, type FileEntry } from './entries';
import { FILE_KINDS, getFileKind } from './fileTypes';
import { idSchema } from './ids';
import { timestampSchema } from './uploads';

export const MAX_QUERY_LENGTH = 255;

/** All criteria must hold. Both ends of the modified range are inclusive. */
const searchCriteriaSchema = z.object({
  query: z
    .string()
    .max(MAX_QUERY_LENGTH, `must have at most ${MAX_QUERY_LENGTH} characters`)
    .default(''),
  type: z.enum(FILE_KINDS).optional(),
  labelId: idSchema.optional(),
  modifiedFrom: timestampSchema.optional(),
  modifiedTo: timestampSchema.optional(),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const searchQuerySchema = pageQuerySchema.extend(searchCriteriaSchema.shape);
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** Name matches precede content matches. Each group is ordered by `modifiedAt`, newest first. */
export const searchPageSchema = entryPageSchema.extend({
  /** The parents of `entries` that the caller may see. */
  folders: z.array(pathSegmentSchema),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

/** Accents, Hebrew and Arabic vowel points, and variation selectors. Other marks spell words. */
const OPTIONAL_MARK = /(?=\p{M})[\u0300-\u065f\ufe00-\ufe0f]/gu;

/** Letters that have no Unicode decomposition, and the apostrophe that phone keyboards type. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTER = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/**
 * Removes the differences of case, accents and character width. The server stores folded names,
 * so a change to this function needs a migration that folds them again.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_CHARACTER, (character) => CHARACTER_FOLDS[character] ?? character)
    .normalize('NFC');
}

/** Returns the distinct folded words of `query`. A name matches when it contains all of them. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/[^\s\p{Cc}]+/gu))];
}

/** Returns the predicate that the server applies to names, for searching cached entries. */
export function createEntryMatcher(criteria: SearchCriteria): (entry: FileEntry) => boolean {
  const { query, type, labelId, modifiedFrom, modifiedTo } = criteria;
  const terms = getSearchTerms(query);
  return (entry) => {
    if (type && getFileKind(entry.mime) !== type) return false;
    if (labelId && !entry.labelIds.includes(labelId)) return false;
    if (modifiedFrom && Date.parse(entry.modifiedAt) < Date.parse(modifiedFrom)) return false;
    if (modifiedTo && Date.parse(entry.modifiedAt) > Date.parse(modifiedTo)) return false;
    const foldedName = foldText(entry.name);
    return terms.every((term) => foldedName.includes(term));
  };
}
