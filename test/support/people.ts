import {Person} from '../../dev/seed/Person';
import {bringIn, formTeam, register} from '../../dev/seed/teams';

const cast = {
  jo: ['Jo O’Neill'],
  peter: ['Peter O’Neill'],
  erin: ['Erin Walsh'],
  daniel: ['Daniel Okoye', 'slt'],
  ruth: ['Ruth Kaplan', 'ot'],
  mei: ['Mei Lin', 'dietitian'],
  tomasz: ['Tomasz Wójcik', 'psychology'],
  grace: ['Grace Adeyemi', 'arts'],
};

export const EVERYONE_ELSE = Object.keys(cast);

export const newPerson = (name = 'Sam Taylor') => new Person(name).signUp();

export const newTherapist = async (discipline = 'physio', name = 'Anita Rao') =>
  register(await newPerson(name), discipline);

/** Anita, a physiotherapist, and Martin, her patient, with whichever others of the cast are named. */
export async function newTeam(...others) {
  const anita = await newTherapist();
  const martin = await newPerson('Martin O’Neill');
  const team = {anita, martin, teamId: await formTeam(anita, martin)};
  for (const key of others) {
    await addToTeam(team, key);
  }
  return team;
}

export async function addToTeam(team, key) {
  const [name, discipline] = cast[key];
  team[key] = discipline
    ? await bringIn(team.anita, team.teamId, await newTherapist(discipline, name), discipline)
    : await bringIn(team.martin, team.teamId, await newPerson(name));
  return team[key];
}

/** The same account on a phone that has never had its key. */
export const withoutKey = ({name, login}) => ({name, login, keychain: {}});
