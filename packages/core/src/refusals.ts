/** Every sentence that a function can refuse with. The reason travels in the error's details. */
export const refusalSentences = {
  signedOut: 'You are signed out. Sign in and try again.',
  badRequest: 'Some of that could not be read. Check it and try again.',
  noAccount: 'Finish setting up your account first.',
  adviceNotRead: 'Read the advice notice first.',
  keyChanged: 'Another phone has just taken over this account. Try again.',
  notTherapist: 'Only a registered therapist can do that.',
  disciplineFixed: 'You have already registered in another discipline.',

  notMember: 'You are no longer in this team.',
  memberGone: 'That person is no longer in this team.',
  alreadyMember: 'You are already in this team.',
  teamArchived: 'This team has closed.',
  familyFull: 'This patient already has three family members.',
  disciplineTaken: 'This team already has a therapist in that discipline.',
  patientSeatTaken: 'This team already has its patient.',
  onlyPatientManagesFamily: 'Only the patient can invite or remove family members.',
  onlyTherapistsInvite: 'Only a therapist in this team can send that invite.',
  notForFamily: 'Only the patient or a therapist in this team can do that.',
  patientStays: 'The patient cannot be removed from their own team.',

  tooManyInvites: 'This team has too many open invites. Revoke one first.',
  inviteClosed: 'That invite has already been used or cancelled.',
  codeUnknown: 'That code is not valid. Check it and try again.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeUsed: 'That code has already been used. Ask for a new one.',
  codeRevoked: 'That code was cancelled. Ask for a new one.',
  tooManyGuesses: 'Too many wrong codes. Wait 15 minutes, then try again.',
  needsTherapistProfile: 'That code is for a therapist. Register as a therapist, then enter it.',
  otherDiscipline: 'That code is for a therapist in another discipline.',

  nobodyToCall: 'Nobody else has joined this team yet.',
} as const;

export type RefusalReason = keyof typeof refusalSentences;

export interface RefusalDetails {
  reason: RefusalReason;
  /** With badRequest: what is wrong with the first field at fault. */
  problem?: string;
}
