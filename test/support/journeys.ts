import {randomLogin} from '../../dev/seed/Person';

/** From Welcome to just past the advice notice. */
export async function signUp(phone, path, login = randomLogin()) {
  await phone.tap(path);
  await phone.control('Create account').waitFor();
  await phone.fill({Email: login.email, Password: login.password});
  await phone.tap('Create account', 'I understand');
  return login;
}

export async function signIn(phone, {email, password}) {
  await phone.fill({Email: email, Password: password});
  await phone.tap('Sign in');
}

export async function registerAs(phone, name, discipline, number) {
  await phone.fill({'Your name': name, 'Registration number': number});
  await phone.field('Discipline').selectOption({label: discipline});
  await phone.field('Setting').selectOption({label: 'Public health service'});
  await phone.tap('Register');
}

export async function signUpPhysiotherapist(phone) {
  await signUp(phone, 'I am a therapist');
  await registerAs(phone, 'Anita Rao', 'Physiotherapy', 'ph 123456');
}

export async function takeCode(phone) {
  const code = await phone.page.getByTestId('inviteCode').textContent();
  await phone.tap('Done');
  return code;
}

export async function addMartin(phone) {
  await phone.tap('Add patient');
  await phone.fill({'Patient’s name': ' Martin  O’Neill ', Day: '3', Month: '4', Year: '1950'});
  await phone.tap('Save');
  return takeCode(phone);
}

export async function enterCode(phone, code) {
  await phone.fill({'Invite code': code});
  await phone.tap('Continue');
}
