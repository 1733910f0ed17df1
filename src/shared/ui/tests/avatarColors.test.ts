import { assignAvatarColors, getAvatarColor } from '../avatarColors';

const namesakes = Array(12).fill({ name: 'Sam Lee' });

test('twelve people get twelve colours, whatever their names', () => {
  expect(new Set(assignAvatarColors(namesakes).map(getAvatarColor)).size).toBe(12);
});

test('a person who joins changes no earlier colour', () => {
  const colors = assignAvatarColors(namesakes).map(getAvatarColor);
  expect(assignAvatarColors(namesakes.slice(0, 3)).map(getAvatarColor)).toEqual(colors.slice(0, 3));
});
