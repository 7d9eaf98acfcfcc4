/** Returns the SQL condition that `column` is the path in `parameter`, or lies below it. */
export function matchSubtree(column: string, parameter: string): string {
  // "0" follows "/" in ASCII, so the first two comparisons form one index range.
  return `${column} >= ${parameter} and ${column} < ${parameter} || '0'
    and (${column} = ${parameter} or ${column} > ${parameter} || '/')`;
}
