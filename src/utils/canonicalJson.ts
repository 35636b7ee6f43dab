function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) =>
      first < second ? -1 : 1,
    ),
  );
}

/** Returns JSON that is the same for equal values, whatever the order of their keys. */
export function formatCanonicalJson(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}
