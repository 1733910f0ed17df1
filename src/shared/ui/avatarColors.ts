/** Each has a contrast of at least 4.5 with white. */
const avatarColors = [
  '#1D4ED8',
  '#B45309',
  '#7E22CE',
  '#047857',
  '#BE185D',
  '#0E7490',
  '#4338CA',
  '#4D7C0F',
];
/** For a person whose own colour is taken, after the unused ones of `avatarColors`. */
const spareColors = ['#B91C1C', '#475569', '#A21CAF', '#713F12'];

export interface AvatarColor {
  /** Set by `assignAvatarColors`. Without it, the name decides. */
  avatarColor?: string;
}

export function getAvatarColor({ name, avatarColor }: { name: string } & AvatarColor): string {
  const hash = [...name].reduce((sum, character) => (sum * 53 + character.charCodeAt(0)) % 9973, 0);
  return avatarColor ?? avatarColors[hash % avatarColors.length]!;
}

/**
 * Gives each person the colour of their name, or an unused one when an earlier person has it. A
 * person who joins later therefore changes no earlier colour. Colours repeat once all are used.
 */
export function assignAvatarColors<Person extends { name: string }>(people: Person[]) {
  const unusedColors = new Set([...avatarColors, ...spareColors]);
  return people.map(person => {
    const ownColor = getAvatarColor(person);
    const [firstUnusedColor = ownColor] = unusedColors;
    const avatarColor = unusedColors.has(ownColor) ? ownColor : firstUnusedColor;
    unusedColors.delete(avatarColor);
    return { ...person, avatarColor };
  });
}
