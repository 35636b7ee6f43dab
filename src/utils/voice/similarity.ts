/**
 * Returns the Levenshtein distance, or a value above `maxDistance` as soon as it exceeds that. Only
 * the cells within `maxDistance` of the matrix's diagonal can contribute, so no others are calculated.
 */
function calculateEditDistance(
  first: string,
  second: string,
  maxDistance: number,
): number {
  const row: number[] = [];
  for (let column = 0; column <= second.length; column++) {
    row.push(column);
  }
  for (let rowIndex = 1; rowIndex <= first.length; rowIndex++) {
    const startColumn = Math.max(rowIndex - maxDistance, 1);
    const endColumn = Math.min(rowIndex + maxDistance, second.length);
    let diagonal = row[startColumn - 1];
    let rowMinimum = rowIndex;
    row[startColumn - 1] = rowIndex;
    for (let column = startColumn; column <= endColumn; column++) {
      const substitution =
        diagonal + (first[rowIndex - 1] === second[column - 1] ? 0 : 1);
      diagonal = row[column];
      row[column] = Math.min(substitution, diagonal + 1, row[column - 1] + 1);
      rowMinimum = Math.min(rowMinimum, row[column]);
    }
    if (rowMinimum > maxDistance) {
      return rowMinimum;
    }
  }
  return row[second.length];
}

/** Returns the percentage of the longer text that needs no edit, or 0 if that is below `minPercent`. */
export function calculateSimilarity(
  first: string,
  second: string,
  minPercent: number,
): number {
  const length = Math.max(first.length, second.length, 1);
  const maxDistance = Math.floor((length * (100 - minPercent)) / 100);
  if (Math.abs(first.length - second.length) > maxDistance) {
    return 0;
  }
  const distance = calculateEditDistance(first, second, maxDistance);
  return distance > maxDistance ? 0 : (100 * (length - distance)) / length;
}
