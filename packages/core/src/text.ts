import {z} from 'zod';

// Controls and direction overrides. Joiners stay: Persian and Indic names need them.
const INVISIBLE = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

export function tidyLine(typed: string) {
  return typed
    .replace(/[\t\n\r]/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Upper case with no spaces or punctuation, for codes and numbers that people copy by hand. */
export function compact(typed: string) {
  return tidyLine(typed.normalize('NFKC'))
    .toUpperCase()
    .replace(/[\s\p{P}\u2212]/gu, '');
}

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};

/** For matching only: "sian oneill" finds "Siân O’Neill". */
export function foldForSearch(text: string) {
  return tidyLine(
    text
      .normalize('NFKD')
      .replace(/[\p{M}'’‘ʼ`.]/gu, '')
      .replace(/\p{P}/gu, ' '),
  )
    .toLowerCase()
    .replace(/[łøđıæœß]/g, letter => PLAIN_LETTERS[letter]!);
}

export function matchesSearch(text: string, search: string) {
  const folded = foldForSearch(text);
  return foldForSearch(search)
    .split(' ')
    .every(word => folded.includes(word));
}

/** Text as typed. What is far past the limit is refused before any work is done on it. */
export function typedText(longest: number, whenMissing: string) {
  return z.string(whenMissing).max(longest * 4 + 100, `Use ${longest} characters or fewer.`);
}

export function textLine(longest: number, whenEmpty?: string) {
  return typedText(longest, whenEmpty ?? 'Enter some text.')
    .transform(tidyLine)
    .pipe(
      z
        .string()
        .min(whenEmpty ? 1 : 0, whenEmpty)
        .max(longest, `Use ${longest} characters or fewer.`),
    );
}

/** Free text, kept as typed apart from the space round it. */
export const paragraphs = (longest: number) =>
  typedText(longest, 'Enter some text.')
    .transform(typed => typed.replace(/\r\n?/g, '\n').trim())
    .pipe(z.string().max(longest, `Use ${longest} characters or fewer.`));

export const personName = textLine(80, 'Enter a name.').refine(
  name => name === '' || /\p{L}/u.test(name),
  'A name needs at least one letter.',
);

const TITLE = /^(dr|mr|mrs|ms|mx|miss|prof|rev|sir|dame)\.?$/i;

function nameParts(name: string) {
  const parts = name.split(' ').filter(part => /\p{L}/u.test(part));
  return parts.length > 1 && TITLE.test(parts[0]!) ? parts.slice(1) : parts;
}

export function firstName(name: string) {
  const parts = nameParts(name);
  return parts.length > 1 ? parts[0]!.replace(/,$/, '') : name;
}

export function initials(name: string) {
  const [first, ...rest] = nameParts(name);
  return [first, rest.pop()]
    .map(part => part?.match(/\p{L}/u)?.[0] ?? '')
    .join('')
    .toUpperCase();
}

/** "Anita", "Anita and Jo", "Anita, Daniel and Jo". */
export function listInWords(items: string[]) {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export const sentenceCase = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export function counted(count: number, one: string, many = `${one}s`) {
  return `${count} ${count === 1 ? one : many}`;
}
