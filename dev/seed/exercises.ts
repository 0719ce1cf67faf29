import type {Discipline, Exercise, Prescription} from '@rallykin/core';

type Sample = Pick<Exercise, 'title' | 'instructions'> & {dose: Partial<Prescription>};

const minutes = (durationMin: number, daysOfWeek: number[]) => ({
  sets: 1,
  reps: null,
  durationMin,
  daysOfWeek,
});

/** Made-up exercises for the demo. They are not clinical advice. */
export const sampleExercises: Record<Discipline, Sample[]> = {
  physio: [
    {
      title: 'Sit to stand',
      instructions:
        'Sit near the front of a firm chair.\nLean forward and stand up slowly.\nSit down with control.',
      dose: {},
    },
    {
      title: 'Heel raises',
      instructions: 'Hold the kitchen worktop.\nRise onto your toes.\nLower slowly.',
      dose: {sets: 2, reps: 12, daysOfWeek: [1, 3, 5]},
    },
    {
      title: 'Hallway walk',
      instructions: 'Walk at an easy pace.\nRest whenever you need to.',
      dose: minutes(10, [2, 6]),
    },
  ],
  slt: [
    {
      title: 'Naming pictures',
      instructions: 'Look at one family photo.\nSay who is in it.\nTake your time.',
      dose: minutes(10, [1, 2, 3, 4, 5]),
    },
  ],
  ot: [
    {
      title: 'Doing up buttons',
      instructions: 'Lay a shirt on the table.\nDo up five buttons, then undo them.',
      dose: {sets: 2, reps: 5, daysOfWeek: [2, 4, 6]},
    },
  ],
  dietitian: [
    {
      title: 'Plan the week’s meals',
      instructions: 'Choose seven dinners with your family.\nPut a vegetable in each.',
      dose: minutes(15, [0]),
    },
  ],
  psychology: [
    {
      title: 'Slow breathing',
      instructions: 'Breathe in while you count four.\nBreathe out while you count six.',
      dose: minutes(5, [1, 5]),
    },
  ],
  arts: [
    {
      title: 'Sing a favourite song',
      instructions: 'Play a song that you know well.\nHum first, then try the words.',
      dose: minutes(10, [3, 0]),
    },
  ],
};
