import {z} from 'zod';
import {discipline, disciplineFacts} from './disciplines';
import {instant, recordId, version} from './records';
import {compact, personName, textLine, tidyLine, typedText} from './text';

export const role = z.enum(['therapist', 'patient', 'family']);
export type Role = z.infer<typeof role>;

export const seat = z.object({role, discipline: discipline.nullable()});
export type Seat = z.infer<typeof seat>;

export const publicKey = z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'That is not a public key.');

export const emailAddress = typedText(254, 'Enter your email address.')
  .transform(typed => tidyLine(typed.normalize('NFKC')).toLowerCase().replace(/[‘’]/g, "'"))
  .pipe(
    z
      .string()
      .min(1, 'Enter your email address.')
      .max(254, 'Use 254 characters or fewer.')
      .regex(
        /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/,
        'Enter an email address like name@example.com.',
      ),
  );

export const currentPassword = z
  .string()
  .min(1, 'Enter your password.')
  .max(4096, 'That password is too long.');

export const signInForm = z.object({email: emailAddress, password: currentPassword});

export const signUpForm = z.object({
  email: emailAddress,
  password: z.string().min(8, 'Use 8 characters or more.').max(128, 'Use 128 characters or fewer.'),
});

export const user = z.object({
  v: version,
  id: recordId,
  authUid: recordId,
  /** Null until the person registers as a therapist or accepts a code. */
  role: role.nullable(),
  displayName: personName,
  email: emailAddress,
  adviceAckAt: instant.nullable(),
  publicKey,
  /** By team id. */
  seats: z.record(recordId, seat),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const therapistProfile = z.object({
  v: version,
  userId: recordId,
  discipline,
  regBody: textLine(80, 'Enter your registration body.'),
  regNumber: textLine(30, 'Enter your registration number.'),
  setting: z.enum(['public', 'private'], 'Choose where you work.'),
});
export type TherapistProfile = z.infer<typeof therapistProfile>;

export const settingLabels = {public: 'Public health service', private: 'Private practice'};

const HCPC = /^(THE)?(HCPC|HEALTH(AND)?CAREPROFESSIONSCOUNCIL(HCPC)?)(UK)?$/;

export const therapistRegistration = therapistProfile
  .omit({v: true, userId: true})
  .extend({displayName: personName})
  .transform((form, context) => {
    if (!HCPC.test(compact(form.regBody))) {
      return form;
    }
    const {hcpcPrefix, practitioner} = disciplineFacts[form.discipline];
    const regNumber = compact(form.regNumber);
    if (!new RegExp(`^${hcpcPrefix}\\d{1,6}$`).test(regNumber)) {
      context.addIssue({
        code: 'custom',
        path: ['regNumber'],
        message: `For ${practitioner}, an HCPC number is ${hcpcPrefix} and up to six digits.`,
      });
    }
    return {...form, regBody: 'HCPC', regNumber};
  });
