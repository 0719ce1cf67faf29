import {useEffect, useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {useAccount} from '../../context/Account';
import {useCheckedForm} from './useCheckedForm';

/**
 * A checked form that brings back what was typed, after Back or a restart of the app. `save` gets
 * the same `attemptId` until it succeeds, so that saving again after a lost reply adds nothing twice.
 */
export function useDraftedForm<Typed extends FieldValues, Clean>(
  {name: formName, teamId}: {name: string; teamId?: string},
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  save: (values: Clean, attemptId: string) => Promise<unknown>,
) {
  const {drafts} = useAccount();
  const name = `${formName} ${teamId}`;
  const [wasDrafted] = useState(drafts.get(name) !== undefined);
  const form = useCheckedForm(
    schema,
    {...defaultValues, ...drafts.get(name)?.values},
    async clean => {
      const attemptId = drafts.get(name)?.attemptId ?? uuid();
      drafts.amend(name, {teamId, attemptId});
      await save(clean, attemptId);
      drafts.delete(name);
    },
  );
  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values, name: edited}) =>
          edited && drafts.amend(name, {teamId, values: {[edited]: values[edited]}}),
      }),
    [drafts, name, teamId, subscribe],
  );
  return {...form, wasDrafted, discardDraft: () => drafts.delete(name)};
}
