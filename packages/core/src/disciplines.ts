import {z} from 'zod';

export const DISCIPLINES = ['physio', 'slt', 'ot', 'dietitian', 'psychology', 'arts'] as const;

export const discipline = z.enum(DISCIPLINES, 'Choose a discipline.');
export type Discipline = z.infer<typeof discipline>;

export const disciplineFacts = {
  physio: {label: 'Physiotherapy', practitioner: 'a physiotherapist', hcpcPrefix: 'PH'},
  slt: {
    label: 'Speech and language',
    practitioner: 'a speech and language therapist',
    hcpcPrefix: 'SL',
  },
  ot: {label: 'Occupational therapy', practitioner: 'an occupational therapist', hcpcPrefix: 'OT'},
  dietitian: {label: 'Dietetics', practitioner: 'a dietitian', hcpcPrefix: 'DT'},
  psychology: {
    label: 'Clinical psychology',
    practitioner: 'a clinical psychologist',
    hcpcPrefix: 'PYL',
  },
  arts: {label: 'Arts therapy', practitioner: 'an arts therapist', hcpcPrefix: 'AS'},
} satisfies Record<Discipline, object>;
