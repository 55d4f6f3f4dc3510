/** The list without the value if it was there, and with it if not. */
export const toggled = <T>(list: readonly T[], value: T): readonly T[] =>
  list.includes(value) ? list.filter(each => each !== value) : [...list, value];

export const byName = <T extends {name: string}>(list: readonly T[]) =>
  [...list].sort((a, b) => a.name.localeCompare(b.name));

export const sumOf = <T>(list: readonly T[], amount: (each: T) => number) =>
  list.reduce((sum, each) => sum + amount(each), 0);
