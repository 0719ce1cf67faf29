import fc from 'fast-check';
import {
  addDays,
  adherence,
  adherenceInWords,
  chartSeries,
  dayAt,
  doneDaysIn,
  isDue,
  nextDueDay,
  percentInWords,
  percentOf,
  prescriptionForm,
  programChange,
  revise,
  summarise,
  weekdayOf,
  weekOf,
} from '@rallykin/core';
import {entryOf, exerciseOf, itemOf, logOf} from '../../dev/seed/records';

const march = day => `2027-03-${String(day).padStart(2, '0')}`;
const daily = itemOf(exerciseOf('anita'), 'team', march(1));
const thrice = {...daily, daysOfWeek: [1, 3, 5]};
const logged = (days, by = 'martin') => days.map(day => logOf(daily, march(day), by));
const madeDaily = revise(thrice, {daysOfWeek: daily.daysOfWeek}, march(8));

test.each([
  ['made daily and done', madeDaily, logged([1, 3, 5, 8]), 8, 1, '3 of 3', '100%'],
  ['then not done', madeDaily, logged([1, 3, 5, 8]), 9, 1, '3 of 4, 1 left today', '75%'],
  ['paused', revise(daily, {status: 'paused'}, march(8)), logged([2, 3]), 8, 1, '2 of 6', '33%'],
  [
    'logged twice',
    thrice,
    [...logged([1, 3, 5]), ...logged([1, 3, 5], 'jo')],
    7,
    1,
    '3 of 3',
    '100%',
  ],
  ['today not done yet', daily, logged([1, 2, 3, 4, 5, 6, 7]), 8, 1, '6 of 7, 1 left today', '86%'],
  ['joined late', daily, logged([5, 6, 7]), 7, 5, '3 of 3', '100%'],
  ['logged on a day that was not due', thrice, logged([2]), 2, 1, '0 of 1', '0%'],
  ['undone', daily, [{...logged([1])[0], undone: true}], 1, 1, '0 of 1, 1 left today', '0%'],
  ['nothing due', {...daily, endDate: march(2)}, logged([1]), 20, 1, '0 of 0', '–'],
])('%s', (_, item, logs, viewed, joined, count, percent) => {
  const week = adherence([item], doneDaysIn(logs), {
    today: march(viewed),
    length: 7,
    joinedOn: march(joined),
  });
  expect([adherenceInWords(week), percentInWords(week)]).toEqual([count, percent]);
});

test('23 of 40 is 58%', () => expect(percentOf(23, 40)).toBe(58));

test('a London patient’s relative in Sydney sees Tuesday', () => {
  const instant = Date.parse('2027-03-02T20:30Z');
  expect(
    ['Europe/London', 'Australia/Sydney'].map(zone => weekdayOf(dayAt(instant, zone))),
  ).toEqual([2, 3]);
});

test('weeks start on Monday, and a rest day names the next due day', () => {
  expect([weekOf(march(1))[0], weekOf(march(7))[0], weekOf(march(8))[0]]).toEqual([
    march(1),
    march(1),
    march(8),
  ]);
  expect(nextDueDay([thrice], march(5))).toBe(march(8));
  expect(nextDueDay([{...thrice, startDate: '2027-06-01'}], march(5))).toBe('2027-06-02');
  expect(nextDueDay([{...thrice, endDate: march(7)}], march(5))).toBeUndefined();
});

test('charts take the highest pain and the mean effort and mood, and "Not sure" is a gap', () => {
  const log = (day, pain, effort) => logOf(daily, march(day), 'martin', {pain, effort});
  const logs = [
    log(1, 2, 3),
    log(1, 6, 4),
    log(2, null, null),
    log(3, 0, null),
    {...log(3, 9, 9), undone: true},
  ];
  const entries = [2, 5].map(mood => entryOf('team', march(2), 'martin', {mood}));
  expect(chartSeries([1, 2, 3].map(march), logs, entries)).toEqual({
    pain: [6, null, 0],
    effort: [3.5, null, null],
    mood: [null, 3.5, null],
  });
});

test('a start date is never in the past, unless the item has already started', () => {
  const problem = (fields, startedOn) =>
    prescriptionForm(march(5), startedOn).safeParse({...daily, ...fields}).error?.issues[0].message;
  expect(problem({})).toMatch(/start date cannot be in the past/);
  expect(problem({}, march(1))).toBeUndefined();
  expect(problem({startDate: march(9), endDate: march(8)})).toMatch(/before the start/);
  expect(problem({daysOfWeek: []}, march(1))).toMatch(/at least one day/);
});

test('a notice says what changed, and there is none when nothing did', () => {
  const told = changes => programChange(daily, {...daily, ...changes}, 'Anita');
  expect(told({sets: 4, daysOfWeek: [0, 1]})).toEqual({
    headline: 'Anita changed “Sit to stand”',
    details: ['Now 4 sets of 10. It was 3 sets of 10.', 'Days: Mon, Sun.'],
  });
  expect(told({status: 'paused'}).headline).toBe('Anita paused “Sit to stand”');
  expect(told({therapistId: 'successor', updatedAt: 0, keyEpoch: 9})).toBeNull();
});

describe('against a plain day-by-day count', () => {
  const HOUR = 3_600_000;
  const zones = [
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/New_York',
  ];
  const change = fc.oneof(
    fc.record({status: fc.constantFrom('active', 'active', 'paused')}),
    fc.record({daysOfWeek: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1})}),
  );
  // Steps of under a day, so that no day is skipped, over some four months and a clock change.
  const step = fc.record({
    hours: fc.integer({min: 6, max: 22}),
    change: fc.option(change, {freq: 2}),
    endsIn: fc.option(fc.nat(5), {freq: 2}),
    loggers: fc.subarray(['martin', 'jo']),
  });
  const story = fc.record({
    zone: fc.constantFrom(...zones),
    start: fc
      .constantFrom('2027-02-01T00:10Z', '2027-08-15T11:50Z', '2027-12-20T23:30Z')
      .map(Date.parse),
    joinsAtStep: fc.nat(150),
    steps: fc.array(step, {minLength: 200, maxLength: 200}),
    quietDays: fc.nat(12),
  });

  /** Lives through the story, noting each day in a diary by what the wall clock says. */
  function live({zone, start, joinsAtStep, steps, quietDays}) {
    const wallClock = new Intl.DateTimeFormat('en-CA', {
      timeZone: zone,
      weekday: 'short',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    const quiet = Array(quietDays).fill({hours: 22, loggers: []});
    const diary = new Map();
    const logs = [];
    let [now, joinedOn, summary] = [start, null, null];
    let item = itemOf(exerciseOf('anita'), 'team', dayAt(start + steps[0].hours * HOUR, zone));
    const onPaper = {status: 'active', daysOfWeek: item.daysOfWeek, endDate: null};

    for (const [index, {hours, change: edit, endsIn, loggers}] of [...steps, ...quiet].entries()) {
      now += hours * HOUR;
      const [weekday, day] = wallClock.format(now).split(', ');
      const today = dayAt(now, zone);
      joinedOn = index === joinsAtStep ? today : joinedOn;
      if (edit) {
        const fields = {...edit, endDate: endsIn === null ? null : addDays(day, endsIn)};
        Object.assign(onPaper, fields);
        item = revise(item, fields, today);
      }
      logs.push(...loggers.map(by => logOf(item, today, by)));
      summary = edit || loggers.length > 0 || !summary ? summarise([item], logs, today) : summary;

      const isItsDay = onPaper.daysOfWeek.includes('SunMonTueWedThuFriSat'.indexOf(weekday) / 3);
      const due =
        joinedOn !== null &&
        onPaper.status === 'active' &&
        isItsDay &&
        !(onPaper.endDate && day > onPaper.endDate);
      diary.set(day, {due, done: loggers.length > 0 || diary.get(day)?.done});
    }
    return {
      item,
      logs,
      summary,
      diary: [...diary.values()],
      period: {today: dayAt(now, zone), joinedOn},
    };
  }

  test('the Journal agrees for every period, and so does the Patients list, days after its last update', () => {
    fc.assert(
      fc.property(story, told => {
        const {item, logs, summary, diary, period} = live(told);
        for (const length of [7, 30, 90]) {
          const dueDays = diary.slice(-length).filter(({due}) => due);
          const [due, done] = [dueDays.length, dueDays.filter(day => day.done).length];
          const percent = due ? Math.round((100 * done) / due + 1e-9) : null;
          expect(adherence([item], doneDaysIn(logs), {...period, length})).toMatchObject({
            due,
            done,
            percent,
          });
        }
        const week = {...period, length: 7};
        expect(adherence(summary.schedules, summary.doneDays, week)).toEqual(
          adherence([item], doneDaysIn(logs), week),
        );
        expect(isDue(revise(item, {status: 'ended'}, period.today), period.today)).toBe(false);
      }),
      {seed: 2027, numRuns: 100},
    );
  });
});
