import {z} from 'zod';
import {dayInWords} from './days';
import {discipline} from './disciplines';
import {doseInWords, weekdaysInWords, type ProgramItem} from './program';
import {instant, recordId, version} from './records';

export const notice = z.object({
  v: version,
  id: recordId,
  userId: recordId,
  teamId: recordId,
  discipline,
  headline: z.string(),
  details: z.array(z.string()),
  createdAt: instant,
  read: z.boolean(),
});
export type Notice = z.infer<typeof notice>;

function differences(before: ProgramItem, after: ProgramItem) {
  const changed = (say: (item: ProgramItem) => unknown) => say(before) !== say(after);
  return [
    changed(doseInWords) && `Now ${doseInWords(after)}. It was ${doseInWords(before)}.`,
    changed(weekdaysInWords) && `Days: ${weekdaysInWords(after)}.`,
    changed(item => item.startDate) && `It starts on ${dayInWords(after.startDate, 'd MMMM')}.`,
    changed(item => item.endDate) &&
      (after.endDate
        ? `It ends on ${dayInWords(after.endDate, 'd MMMM')}.`
        : 'It has no end date now.'),
    changed(item => item.title) && `It used to be called “${before.title}”.`,
    changed(item => item.instructions) && 'The instructions have changed.',
    changed(item => JSON.stringify(item.fileKeys)) && 'Its files have changed.',
  ].filter(sentence => sentence !== false);
}

const statusVerbs = {active: 'resumed', paused: 'paused', ended: 'removed'};

/** What to tell the patient and family, or null if nothing changed for them. */
export function programChange(
  before: ProgramItem | undefined,
  after: ProgramItem,
  therapistName: string,
) {
  const headline = (verb: string) => `${therapistName} ${verb} “${after.title}”`;
  if (!before) {
    const startsLater = after.startDate > after.effectiveFrom;
    const start = startsLater ? [`It starts on ${dayInWords(after.startDate, 'd MMMM')}.`] : [];
    return {
      headline: headline('added'),
      details: [`${doseInWords(after)}. ${weekdaysInWords(after)}.`, ...start],
    };
  }
  const details = differences(before, after);
  if (before.status !== after.status) {
    return {headline: headline(statusVerbs[after.status]), details};
  }
  return details.length > 0 ? {headline: headline('changed'), details} : null;
}
