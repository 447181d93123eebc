import type { Coordinates } from './distance';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Degrees need decimals or minutes, so that "44,49" is never read as a latitude and a longitude.
const DECIMAL_DEGREES = String.raw`\d+[.,]\d+\s*°?`;
const SEXAGESIMAL_DEGREES = String.raw`\d+\s*°\s*${NUMBER}\s*['′’](?:\s*${NUMBER}\s*(?:["″”]|''))?`;
const ANGLE = String.raw`[-−+]?(?:${DECIMAL_DEGREES}|${SEXAGESIMAL_DEGREES})`;
// O is the Italian abbreviation of west.
const PAIR_PATTERN = new RegExp(String.raw`^\(?(${ANGLE}\s*[NS]?)[\s,;]+(${ANGLE}\s*[EWO]?)\)?$`, 'i');
const NEGATIVE_PATTERN = /[-−SWO]/i;

/** Returns NaN when the minutes or the seconds are 60 or more. */
function parseAngle(text: string): number {
  const numberTexts = text.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees, minutes = 0, seconds = 0] = numberTexts.map((numberText) => Number(numberText.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (NEGATIVE_PATTERN.test(text) ? -1 : 1);
}

/** Parses a latitude and a longitude as users type them or maps apps copy them. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = PAIR_PATTERN.exec(text.trim());
  if (!match) return null;
  const lat = parseAngle(match[1]);
  const lon = parseAngle(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
