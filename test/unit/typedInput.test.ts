import {
  CONDITIONS,
  dateOfBirthBoxes,
  emailAddress,
  firstName,
  initials,
  inviteCode,
  judgeFile,
  LARGEST_FILE_BYTES,
  matchesSearch,
  messageText,
  personName,
  randomCode,
  recoveryCode,
  searchConditions,
  therapistRegistration,
} from '@rallykin/core';

function read(schema, typed) {
  const {data, error} = schema.safeParse(typed);
  return error ? error.issues[0].message : data;
}

test.each([
  ['abcd efgh', /^ABCDEFGH$/],
  [' ABCD-efgh\n', /^ABCDEFGH$/],
  ['abcd\u2013efgh.', /^ABCDEFGH$/],
  ['\u200BABCD\u00A0EFGH', /^ABCDEFGH$/],
  ['ＡＢＣＤ２３４５', /^ABCD2345$/],
  ['', /Enter your code/],
  ['ABCD EFG', /8 letters and numbers/],
  ['ABCD EFGO', /never have 0, O, 1, I or L/],
  ['A'.repeat(1e7), /8 characters or fewer/],
])('invite code %#', (typed, result) => expect(read(inviteCode, typed)).toMatch(result));

test('a recovery code is read across lines, in any case', () => {
  expect(read(recoveryCode, 'abcd efgh jkmn\npqrs-tuvw-xyz2')).toBe('ABCDEFGHJKMNPQRSTUVWXYZ2');
  expect(read(recoveryCode, 'abcd efgh')).toMatch(/24 letters/);
});

test('random codes favour no character', () => {
  let next = 0;
  const code = randomCode(248, () => Uint8Array.of(next++));
  expect(new Set([...code].map(letter => code.split(letter).length - 1))).toEqual(new Set([8]));
});

test.each([
  [' Jo.ONeill@Example.COM ', /^jo\.oneill@example\.com$/],
  ['jo＠example.com\u200B', /^jo@example\.com$/],
  ["o'neill+rehab@nhs.example", /^o'neill\+rehab@nhs\.example$/],
  ['o’neill@nhs.example', /^o'neill@nhs\.example$/],
  ['jo@example', /like name@example.com/],
  ['jo @example.com', /like name@example.com/],
  ['jo@example,com', /like name@example.com/],
  ['  ', /Enter your email/],
])('email %j', (typed, result) => expect(read(emailAddress, typed)).toMatch(result));

test.each([
  ['  Martin \t O’Neill ', 'Martin O’Neill', 'Martin', 'MO'],
  ['Sia\u0302n Bevan', 'Siân Bevan', 'Siân', 'SB'],
  ['Dr. Anita Rao', 'Dr. Anita Rao', 'Anita', 'AR'],
  ['Mrs Patel', 'Mrs Patel', 'Mrs Patel', 'P'],
  ['王小明', '王小明', '王小明', '王'],
  ['علی\u200Cرضا کریمی', 'علی\u200Cرضا کریمی', 'علی\u200Cرضا', 'عک'],
  ['\u202EJo <b>Walsh</b>', 'Jo <b>Walsh</b>', 'Jo', 'JB'],
])('name %j', (typed, clean, first, letters) => {
  expect([read(personName, typed), firstName(clean), initials(clean)]).toEqual([
    clean,
    first,
    letters,
  ]);
});

test.each([
  [' ', /Enter a name/],
  ['12345', /at least one letter/],
  ['x'.repeat(81), /80 characters/],
])('not a name: %#', (typed, message) => expect(read(personName, typed)).toMatch(message));

test.each([
  ['3 4 1950', '1950-04-03'],
  ['03 04 1950', '1950-04-03'],
  ['3rd apr 1950', '1950-04-03'],
  ['21. Sept. 1950', '1950-09-21'],
  ['３ ４ １９５０', '1950-04-03'],
  ['29 2 1952', '1952-02-29'],
  ['29 2 1951', 'does not exist'],
  ['31 4 1950', 'does not exist'],
  ['4 13 1950', 'month as a number from 1 to 12'],
  ['3 ju 1950', 'month as a number'],
  ['3 4 50', 'all four digits'],
  ['3 4 1850', 'before 1900'],
  ['3 4 2999', 'cannot be in the future'],
  ['3  1950', 'day, month and year'],
])('date of birth %s', (typed, result) => {
  const [day, month, year] = typed.split(' ');
  expect(read(dateOfBirthBoxes, {day, month, year})).toContain(result);
});

test.each([
  ['physio', 'hcpc', ' ph 123-456 ', {regBody: 'HCPC', regNumber: 'PH123456'}],
  ['psychology', 'H.C.P.C.', 'pyl01234', {regBody: 'HCPC', regNumber: 'PYL01234'}],
  ['arts', 'Health & Care Professions Council', 'AS7', {regBody: 'HCPC', regNumber: 'AS7'}],
  ['slt', ' CORU ', 'sl/0042 b', {regBody: 'CORU', regNumber: 'sl/0042 b'}],
])('registration of %s with %s', (discipline, regBody, regNumber, clean) => {
  expect(
    read(therapistRegistration, {
      displayName: 'A',
      setting: 'public',
      discipline,
      regBody,
      regNumber,
    }),
  ).toMatchObject(clean);
});

test.each(['OT123', '123456', 'PH1234567'])(
  '%s is not a physiotherapist’s HCPC number',
  regNumber => {
    const form = {
      displayName: 'A',
      setting: 'public',
      discipline: 'physio',
      regBody: 'HCPC',
      regNumber,
    };
    expect(read(therapistRegistration, form)).toBe(
      'For a physiotherapist, an HCPC number is PH and up to six digits.',
    );
  },
);

test('a message stays as it was typed', () => {
  const text = '<script>=SUM(A1)</script>\n\n  **two**  spaces 👨‍👩‍👧';
  expect(read(messageText, `${text}\r\n`)).toBe(text);
  expect(read(messageText, 'x'.repeat(4001))).toBe('Use 4000 characters or fewer.');
});

test.each(['sian', 'ONEILL', "o'neill sian", ' siân  o’ne', 'lukasz', 'soren'])(
  'a search for %j finds the name',
  search => {
    expect(matchesSearch('Siân Łukasz Søren O’Neill', search)).toBe(true);
    expect(matchesSearch('Kofi Asante', search)).toBe(false);
  },
);

test.each([
  ['Parkinson’s', '8A00.0'],
  ['parkinsons', '8A00.0'],
  ['ms', '8A40'],
  ['M.N.D.', '8B60'],
  ['Brain  Injury', 'NA07'],
  ['stroke', '8B11'],
  ['ischemic stroke', '8B11'],
  ['guillain barre', '8C01.0'],
  ['8b60.0', '8B60.0'],
  ['tennis elbow', undefined],
])('condition %j', (typed, code) => expect(searchConditions(typed)[0]?.code).toBe(code));

test('each condition is listed once, and its title finds it', () => {
  expect(
    CONDITIONS.filter(condition => searchConditions(condition.title)[0] !== condition),
  ).toEqual([]);
  expect(new Set(CONDITIONS.map(({code}) => code)).size).toBe(CONDITIONS.length);
});

test.each([
  [{name: 'IMG_1.HEIC'}, 'image/heic'],
  [{name: 'clip.Mov', type: 'application/octet-stream'}, 'video/quicktime'],
  [{name: 'scan', type: 'Application/PDF; charset=binary'}, 'application/pdf'],
  [{name: 'a.pdf ', sizeBytes: LARGEST_FILE_BYTES}, 'application/pdf'],
  [
    {name: 'a.pdf', sizeBytes: LARGEST_FILE_BYTES + 1},
    '“a.pdf” is 50.1 MB. A file can be up to 50 MB.',
  ],
  [{name: 'a.pdf', sizeBytes: 0}, 'is empty'],
  [{name: 'a.pdf.exe'}, 'cannot be used'],
  [{name: 'a.constructor'}, 'cannot be used'],
  [{name: 'a.svg', type: 'image/svg+xml'}, 'cannot be used'],
])('file %j', (file, result) => {
  const {accepted, refusal} = judgeFile({sizeBytes: 1, ...file});
  expect(accepted?.mime ?? refusal).toContain(result);
});
