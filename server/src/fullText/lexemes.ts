import { foldText } from '@hayloft/contract/search';

const MAX_LEXEME_LENGTH = 40;
/** The scripts that have no spaces between words. */
const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED}]`, 'u');
const SCRIPT_RUN = new RegExp(`[${UNSPACED}]+|[^${UNSPACED}]{1,${MAX_LEXEME_LENGTH}}`, 'gu');
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/**
 * Splits text into the units of the index: words, folded as names are, and overlapping character
 * pairs in scripts without spaces. There is no stemming, because a drive holds many languages.
 * A change to this function needs a migration that indexes all content again.
 */
export function listLexemes(text: string): string[] {
  return (foldText(text).match(WORD) ?? [])
    .flatMap((word) => word.match(SCRIPT_RUN) ?? [])
    .flatMap((run) => (isUnspacedScript(run) ? listCharacterPairs(run) : run));
}

export function isUnspacedScript(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

/** The last item is the last character alone. */
function listCharacterPairs(text: string): string[] {
  return [...text].map((character, index, characters) => character + (characters[index + 1] ?? ''));
}
