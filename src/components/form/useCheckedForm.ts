import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useAction} from '../../context/hooks';

/** A form that is checked by a schema from core, and keeps what was typed when saving fails. */
export function useCheckedForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  save: (values: Clean) => Promise<unknown>,
) {
  const form = useForm<Typed, unknown, Clean>({resolver: zodResolver(schema), defaultValues});
  const {run, clear, ...progress} = useAction(save);
  return {...form, ...progress, submit: () => form.handleSubmit(values => run(values), clear)()};
}
