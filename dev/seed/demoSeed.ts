import {writeFileSync} from 'node:fs';
import {DISCIPLINES} from '@rallykin/core';
import logins from '../logins.json';
import {Person} from './Person';
import {plantShowcase, type Cast} from './showcase';
import {bringIn, formTeam, register} from './teams';

/** Makes the people of logins.json and their teams through the real functions, then their history. */
export async function seedDemo() {
  const people: Person[] = [];
  for (const {name, email, password} of logins) {
    people.push(await new Person(name, {email, password}).signUp());
  }
  const withRole = (role: string) =>
    people.filter((_, index) => logins[index]!.role === role) as [Person, Person, Person];
  const [anita, ...others] = withRole('therapist');
  const [martin, sian, kofi] = withRole('patient');
  const family = withRole('family');
  const colleagues: Cast['colleagues'] = others.map((person, index) => [
    person,
    DISCIPLINES[index + 1]!,
  ]);

  const teamId = await formTeam(await register(anita, 'physio'), martin);
  for (const [person, discipline] of colleagues) {
    await bringIn(anita, teamId, await register(person, discipline), discipline);
  }
  for (const relative of family) {
    await bringIn(martin, teamId, relative);
  }
  await plantShowcase({teamId, anita, martin, jo: family[0], sian, kofi, colleagues});

  const keychain = Object.assign({}, ...people.map(person => person.keychain));
  writeFileSync('out/preview/seeded-keychain.json', JSON.stringify(keychain));
  return {anita, martin};
}
