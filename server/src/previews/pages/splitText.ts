const PART_LENGTH = 20_000;
const MAX_EXTRA_LENGTH = 5000;

/** A part continues to the end of its last line, unless that is too far. */
const PART_PATTERN = new RegExp(`.{1,${PART_LENGTH}}[^\\n]{0,${MAX_EXTRA_LENGTH}}\\n?`, 'gsu');

export function splitText(text: string): string[] {
  return text.match(PART_PATTERN) ?? [];
}
