// Counted nouns, without Intl.PluralRules, which Hermes lacks. Turkish and Indonesian need none.

export function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function frenchForm(count: number, one: string, many: string): string {
  return count < 2 ? one : many;
}
