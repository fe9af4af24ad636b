/** The first character of a name, whole even where it takes two code units. */
export function initialOf(name: string) {
  const [first = ''] = name.trim();
  return first.toUpperCase();
}
