import {writeFileSync} from 'node:fs';
import {DISCIPLINES} from '@rallykin/core';
import logins from '../logins.json';
import {Person} from './Person';
import {addPatient, bringIn, formTeam, register} from './teams';

/** Makes the people of logins.json and their teams, through the real functions. */
export async function seedDemo() {
  const people: Person[] = [];
  for (const {name, email, password} of logins) {
    people.push(await new Person(name, {email, password}).signUp());
  }
  const withRole = (role: string) => people.filter((_, index) => logins[index]!.role === role);
  const therapists = withRole('therapist');
  const [anita] = therapists as [Person];
  const [martin, sian, kofi] = withRole('patient') as [Person, Person, Person];

  for (const [index, therapist] of therapists.entries()) {
    await register(therapist, DISCIPLINES[index]!);
  }
  const teamId = await formTeam(anita, martin);
  for (const [index, colleague] of therapists.entries()) {
    if (colleague !== anita) {
      await bringIn(anita, teamId, colleague, DISCIPLINES[index]);
    }
  }
  for (const relative of withRole('family')) {
    await bringIn(martin, teamId, relative);
  }
  await formTeam(anita, sian, {
    dateOfBirth: '1957-11-19',
    conditionCode: '8A00.0',
    conditionTitle: 'Parkinson disease',
  });
  await formTeam(anita, kofi, {
    dateOfBirth: '1981-06-02',
    conditionCode: '8A40',
    conditionTitle: 'Multiple sclerosis',
  });
  await addPatient(anita, 'Zofia Nowak', {
    dateOfBirth: '1994-09-27',
    conditionCode: null,
    conditionTitle: 'Brain injury after a fall',
  });

  const keychain = Object.assign({}, ...people.map(person => person.keychain));
  writeFileSync('out/preview/seeded-keychain.json', JSON.stringify(keychain));
  return {anita, martin};
}
