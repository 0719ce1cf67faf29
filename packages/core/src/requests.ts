import {z} from 'zod';
import {publicKey, therapistRegistration, type Seat} from './accounts';
import type {IceSettings} from './calls';
import {inviteCode} from './codes';
import {recordId} from './records';
import {invite, patientDetails, team, type OpenInvite} from './teams';
import {personName} from './text';

const {timeZone} = team.shape;
const inTeam = z.object({teamId: recordId});

/** What each Cloud Function takes. */
export const requests = {
  createAccount: z.object({publicKey}),
  registerTherapist: therapistRegistration,
  publishKey: z.object({publicKey, replaces: publicKey}),

  /** The phone picks the id, so that trying again after a lost reply adds nobody twice. */
  addPatient: patientDetails.extend({teamId: z.uuid(), timeZone}),
  createInvite: invite
    .pick({teamId: true, offeredRole: true, discipline: true})
    .refine(
      offer => (offer.offeredRole === 'therapist') === (offer.discipline !== null),
      'A therapist’s invite needs a discipline, and no other invite has one.',
    ),
  listInvites: inTeam,
  revokeInvite: inTeam.extend({inviteId: recordId}),
  previewInvite: z.object({code: inviteCode}),
  redeemInvite: z.object({code: inviteCode, displayName: personName, timeZone}),
  correctPatient: patientDetails.extend(inTeam.shape),
  /** A therapist who leaves may end their items. Otherwise they wait for a successor. */
  removeMember: inTeam.extend({userId: recordId, endItems: z.boolean().default(false)}),
  openDirectConversation: inTeam.extend({userId: recordId}),

  startCall: z.object({conversationId: recordId}),
  /** Without an instance, it only ends a call that everyone has abandoned. */
  leaveCall: z.object({callId: recordId, instance: recordId.nullable()}),
  getIceSettings: z.object({}),

  /** Which of one's own files no exercise, item, entry or message uses any more. */
  findUnusedFiles: z.object({storageKeys: z.array(recordId).max(50)}),
};

interface RepliesWithContent {
  addPatient: OpenInvite;
  createInvite: OpenInvite;
  listInvites: OpenInvite[];
  previewInvite: {patientName: string; invitedBy: string; seat: Seat};
  redeemInvite: {teamId: string};
  openDirectConversation: {conversationId: string};
  findUnusedFiles: string[];
  startCall: {callId: string};
  getIceSettings: IceSettings & {now: number};
}

export type FunctionName = keyof typeof requests;
export type RequestOf<Name extends FunctionName> = z.input<(typeof requests)[Name]>;
export type CheckedRequest<Name extends FunctionName> = z.output<(typeof requests)[Name]>;
export type ReplyOf<Name extends FunctionName> = Name extends keyof RepliesWithContent
  ? RepliesWithContent[Name]
  : void;
