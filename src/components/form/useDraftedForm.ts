import {useEffect} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useAccount} from '../../context/Account';
import {useCheckedForm} from './useCheckedForm';

const drafts = new Map<string, FieldValues>();

/** A checked form that brings back what was typed if the person goes Back and returns. */
export function useDraftedForm<Typed extends FieldValues, Clean>(
  name: string,
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  save: (values: Clean) => Promise<unknown>,
) {
  const key = `${useAccount().user.id} ${name}`;
  const form = useCheckedForm(schema, {...defaultValues, ...drafts.get(key)}, async clean => {
    await save(clean);
    drafts.delete(key);
  });
  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values, name: edited}) => edited && drafts.set(key, values),
      }),
    [key, subscribe],
  );
  return form;
}
