/** Returns the Levenshtein distance: the fewest insertions, deletions and substitutions. */
function calculateEditDistance(first: string, second: string): number {
  const row = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    let diagonal = row[0];
    row[0] = firstIndex + 1;
    for (let secondIndex = 0; secondIndex < second.length; secondIndex++) {
      const substitution =
        diagonal + (first[firstIndex] === second[secondIndex] ? 0 : 1);
      diagonal = row[secondIndex + 1];
      row[secondIndex + 1] = Math.min(
        substitution,
        diagonal + 1,
        row[secondIndex] + 1,
      );
    }
  }
  return row[second.length];
}

/** Returns the share of the longer text that needs no edit, from 0 to 1. */
export function calculateSimilarity(first: string, second: string): number {
  const length = Math.max(first.length, second.length, 1);
  return (length - calculateEditDistance(first, second)) / length;
}
