import type { Place } from '@goodcheck/contracts/weather';

const MAX_LENGTH = 2000;
const EXAMPLE = 'Enter latitude, then longitude, like 34.1808, -118.3090.';

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** Where map links keep a place. A link's pin comes before the centre of its view. */
const linkForms = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`\b(?:q|query|ll|coordinate|destination|cp)=(?:loc:)?${DECIMAL}[,~][+ ]*${DECIMAL}`,
  String.raw`map=[\d.]+/${DECIMAL}/${DECIMAL}`,
  `(?:geo:|@|/)${DECIMAL},[+ ]*${DECIMAL}`,
].map((form) => new RegExp(form, 'i'));

/** Degrees, then minutes and seconds if there are any. */
const ANGLE = String.raw`-?\d+(?:\.\d+)?(?: \d+(?:\.\d+)?){0,2}`;
const writtenForms = [
  `(${ANGLE} [NSEW])(?: ,)? (${ANGLE} [NSEW])`,
  `([NSEW] ${ANGLE})(?: ,)? ([NSEW] ${ANGLE})`,
  `(${ANGLE}) , (${ANGLE})`,
  ...[0, 1, 2].map((more) => String.raw`(-?[\d.]+(?: [\d.]+){${more}}) `.repeat(2).trim()),
].map((form) => new RegExp(`^${form}$`));

const firstMatch = (forms: RegExp[], text: string) =>
  forms.map((form) => form.exec(text)?.slice(1)).find(Boolean);

/** Leaves numbers, compass letters and the comma between the two halves, with single spaces. */
function tidy(text: string): string {
  const commas = text.match(/\d,\d/g) ?? [];
  const dotted =
    commas.length > 1 && !text.includes('.') ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text;
  return dotted
    .toUpperCase()
    .replace(/\b(LAT(ITUDE)?|LONG?(ITUDE)?|LNG)\b/g, '')
    .replace(/\b([NSEW])(ORTH|OUTH|AST|EST)\b/g, '$1')
    .replace(/[−–—-]\s*/g, ' -')
    .replace(/[,;/]/g, ' , ')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[^A-Z\d.,-]+/g, ' ')
    .trim();
}

function toDegrees(angle: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = angle.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads a place as people copy it: decimal, degrees and minutes, a `geo:` address or a map's link. */
export function readCoordinates(pasted: string): { place?: Place; error?: string } {
  const text = pasted.slice(0, MAX_LENGTH).trim();
  const isLink = /https?:|geo:/i.test(text);
  const halves = isLink
    ? firstMatch(linkForms, text.replace(/%2C/gi, ',').replace(/%7E/gi, '~').replace(/%20/g, ' '))
    : firstMatch(writtenForms, tidy(text));
  if (!halves && isLink)
    return { error: 'That link holds no coordinates. Open it, and copy them from the map.' };

  const [first = '', second = ''] = halves ?? [];
  const lonFirst = /[EW]/.test(first) || /^\W*(lon|lng)/i.test(text);
  const [across, along] = lonFirst ? [second, first] : [first, second];
  const [lat, lon] = [toDegrees(across), toDegrees(along)];
  if (Number.isNaN(lat + lon) || /[EW]/.test(across) || /[NS]/.test(along))
    return { error: EXAMPLE };
  if (Math.abs(lat) > 90) return { error: 'Latitude comes first, and runs from -90 to 90.' };
  if (Math.abs(lon) > 180) return { error: 'Longitude runs from -180 to 180.' };
  return { place: { lat, lon } };
}

export const writeCoordinates = ({ lat, lon }: Place): string =>
  `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
