export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns a comparison key that ignores Unicode form, letter case, whitespace and invisible characters. */
export function normalizeText(text: string): string {
  // Lowercasing the Turkish İ leaves a combining dot after the i.
  return text
    .replace(/[\s\p{Cf}]/gu, '')
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('i\u0307', 'i');
}

/** Splits a comma-, semicolon- or line-separated list, dropping empty and repeated items. */
export function splitList(text: string): string[] {
  const items = text.split(/[,;\n،؛，；、]/).map((item) => item.trim());
  return deduplicateByText(items.filter(Boolean), (item) => item);
}

/** Keeps the first item for each normalized text. */
export function deduplicateByText<T>(items: readonly T[], getText: (item: T) => string): T[] {
  const itemsByKey = new Map<string, T>();
  for (const item of items) {
    const key = normalizeText(getText(item));
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Trims `text` and removes what SQLite's C strings or UTF-8 cannot hold: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '').trim();
}
