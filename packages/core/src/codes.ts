import {z} from 'zod';
import {compact, typedText} from './text';

export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
/** 118 bits, so it needs no stretching. */
export const RECOVERY_CODE_LENGTH = 24;

const typedCode = (length: number) =>
  typedText(length, 'Enter your code.')
    .transform(compact)
    .pipe(
      z
        .string()
        .min(1, 'Enter your code.')
        .regex(
          new RegExp(`^[A-Z0-9]{${length}}$`),
          `A code has ${length} letters and numbers. Check it again.`,
        )
        .regex(/^[^0O1IL]*$/, 'Codes never have 0, O, 1, I or L. Check it again.'),
    );

export const inviteCode = typedCode(INVITE_CODE_LENGTH);
export const recoveryCode = typedCode(RECOVERY_CODE_LENGTH);

export const spacedCode = (code: string) => code.match(/.{4}/g)!.join(' ');

export function randomCode(length: number, randomBytes: (count: number) => Uint8Array) {
  let code = '';
  while (code.length < length) {
    // The thirty-second value is thrown away, so that no character is likelier than another.
    code += CODE_ALPHABET[randomBytes(1)[0]! % 32] ?? '';
  }
  return code;
}
