import type {Seat} from '@rallykin/core';
import {phoneTimeZone} from '../../utils/time';
import {askServer} from '../backend/askServer';
import {Live} from '../backend/Live';

export const createInvite = (teamId: string, {role, discipline}: Seat) =>
  askServer('createInvite', {teamId, offeredRole: role, discipline});

export const previewInvite = (code: string) => askServer('previewInvite', {code});

export const redeemInvite = (code: string, displayName: string) =>
  askServer('redeemInvite', {code, displayName, timeZone: phoneTimeZone()});

/** Nobody may read invites, so this asks a function, and asks again on `retry`. */
export const openInvites = (teamId: string) =>
  Live.fetched(`invites/${teamId}`, () => askServer('listInvites', {teamId}));

export const revokeInvite = (teamId: string, inviteId: string) =>
  askServer('revokeInvite', {teamId, inviteId});
