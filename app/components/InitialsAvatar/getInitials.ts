/** Returns the initials of the first word and of the next capitalized one, which skips particles such as "del". */
export function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const secondInitial = otherInitials.find((initial) => initial === initial.toUpperCase()) ?? otherInitials[0];
  return [firstInitial, secondInitial].join('').toUpperCase();
}
