import {randomInt, randomUUID} from 'node:crypto';
import {disciplineFacts, type Discipline, type RequestOf} from '@rallykin/core';
import type {Person} from './Person';

export const TIME_ZONE = 'Europe/London';

export async function register(person: Person, discipline: Discipline) {
  await person.ask('registerTherapist', {
    displayName: person.name,
    discipline,
    regBody: 'HCPC',
    regNumber: disciplineFacts[discipline].hcpcPrefix + randomInt(100_000, 999_999),
    setting: 'public',
  });
  return person;
}

export const redeem = (person: Person, code: string | null) =>
  person.ask('redeemInvite', {code: code!, displayName: person.name, timeZone: TIME_ZONE});

type Details = Partial<RequestOf<'addPatient'>>;

export async function addPatient(therapist: Person, patientName: string, details: Details = {}) {
  const teamId = randomUUID();
  const {code} = await therapist.ask('addPatient', {
    teamId,
    patientName,
    dateOfBirth: '1950-04-03',
    conditionCode: '8B11',
    conditionTitle: 'Cerebral ischaemic stroke',
    timeZone: TIME_ZONE,
    ...details,
  });
  return {teamId, code: code!};
}

export async function formTeam(therapist: Person, patient: Person, details?: Details) {
  const {teamId, code} = await addPatient(therapist, patient.name, details);
  await redeem(patient, code);
  return teamId;
}

/** For a therapist if a discipline is given, otherwise for family. */
export const invite = (inviter: Person, teamId: string, discipline: Discipline | null = null) =>
  inviter.ask('createInvite', {
    teamId,
    offeredRole: discipline ? 'therapist' : 'family',
    discipline,
  });

export async function bringIn(
  inviter: Person,
  teamId: string,
  person: Person,
  discipline?: Discipline,
) {
  await redeem(person, (await invite(inviter, teamId, discipline)).code);
  return person;
}
