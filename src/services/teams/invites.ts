import type {Seat} from '@rallykin/core';
import {phoneTimeZone} from '../../utils/time';
import {askServer} from '../backend/askServer';

export const createInvite = (teamId: string, {role, discipline}: Seat) =>
  askServer('createInvite', {teamId, offeredRole: role, discipline});

export const previewInvite = (code: string) => askServer('previewInvite', {code});

export const redeemInvite = (code: string, displayName: string) =>
  askServer('redeemInvite', {code, displayName, timeZone: phoneTimeZone()});
