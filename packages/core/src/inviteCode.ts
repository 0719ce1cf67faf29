import {z} from 'zod';
import {compact, typedText} from './text';

export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

export const inviteCode = typedText(CODE_LENGTH, 'Enter your code.')
  .transform(compact)
  .pipe(
    z
      .string()
      .min(1, 'Enter your code.')
      .regex(/^[A-Z0-9]{8}$/, 'A code has 8 letters and numbers. Check it again.')
      .regex(/^[^0O1IL]*$/, 'Codes never have 0, O, 1, I or L. Check it again.'),
  );

export const spacedCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;
