import type {Discipline} from '@rallykin/core';
import {wrapForOwner} from '../../src/services/files/attachments';
import {plant, withoutTriggers} from './admin';
import {libraryOf, plantHistory, programFrom} from './history';
import type {Person} from './Person';
import {byPath, exerciseOf} from './records';
import {say, uploadSample, wrapForTeam} from './sealed';
import {addPatient, formTeam} from './teams';

export interface Cast {
  teamId: string;
  anita: Person;
  martin: Person;
  jo: Person;
  sian: Person;
  kofi: Person;
  /** Those in Martin's team besides Anita. */
  colleagues: [Person, Discipline][];
}

async function physioLibrary({anita, teamId}: Cast) {
  const files = [];
  for (const name of ['Sit to stand.png', 'Sit to stand.mp4']) {
    files.push(await uploadSample(anita, name, {teamIds: [teamId]}));
  }
  const [{title, instructions} = exerciseOf(anita.id), ...rest] = libraryOf(anita.id, 'physio');
  const attachments = files.map(file => wrapForOwner(anita, file));
  return {files, library: [exerciseOf(anita.id, {title, instructions, attachments}), ...rest]};
}

async function plantCaseload(cast: Cast) {
  const {teamId, anita, martin, jo, sian, kofi, colleagues} = cast;
  const {files, library} = await physioLibrary(cast);
  const items = programFrom(library, teamId, 'physio');
  Object.assign(items[0]!, await wrapForTeam(anita, teamId, files));
  await plant(byPath('exercises', library));
  for (const [{id}, discipline] of colleagues) {
    const theirs = libraryOf(id, discipline);
    items.push(...programFrom(theirs, teamId, discipline));
    await plant(byPath('exercises', theirs));
  }
  await plantHistory({teamId, patientId: martin.id, relativeId: jo.id, items, diligence: 0.9});

  for (const [patient, diligence, dateOfBirth, conditionCode, conditionTitle] of [
    [sian, 0.25, '1957-11-19', '8A00.0', 'Parkinson disease'],
    [kofi, 1, '1981-06-02', '8A40', 'Multiple sclerosis'],
  ] as const) {
    const id = await formTeam(anita, patient, {dateOfBirth, conditionCode, conditionTitle});
    await plantHistory({
      teamId: id,
      patientId: patient.id,
      items: programFrom(library, id, 'physio').slice(1),
      diligence,
    });
  }
  await addPatient(anita, 'Zofia Nowak', {
    dateOfBirth: '1994-09-27',
    conditionCode: null,
    conditionTitle: 'Brain injury after a fall',
  });
}

/** Gives Anita a caseload, and Martin's team a program, 90 days of journal and a conversation. */
export async function plantShowcase(cast: Cast) {
  const {teamId, anita, martin, jo} = cast;
  await withoutTriggers(() => plantCaseload(cast));
  await say(anita, teamId, 'Good week, Martin. I have added one more set.');
  await say(
    anita,
    teamId,
    '',
    await uploadSample(anita, 'Standing safely.pdf', {conversationIds: [teamId]}),
  );
  await say(martin, teamId, 'Thank you. Legs feel stronger.');
  await say(jo, teamId, 'I can help with Thursday.');
}
