const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders by name as a person would ("2" before "10"); equal names keep a fixed order by id. */
export function compareByName(
  first: { id: string; name: string },
  second: { id: string; name: string },
): number {
  return collator.compare(first.name, second.name) || (first.id < second.id ? -1 : 1);
}

/** Removes the differences that a search ignores: case, accents and extra white space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

const normalizedNames = new WeakMap<object, string>();

/** Returns the items whose name contains every word of `query`. Items must be immutable. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeText(query).split(' ');
  return items.filter(item => {
    const name = normalizedNames.get(item) ?? normalizeText(item.name);
    normalizedNames.set(item, name);
    return words.every(word => name.includes(word));
  });
}
