import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useAccount} from '../../context/Account';

const drafts = new Map<string, FieldValues>();

/** Brings back what was typed if the person goes Back and returns. Call the result once saved. */
export function useDraft<Values extends FieldValues>(
  name: string,
  {reset, subscribe}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
) {
  const key = `${useAccount().user.id} ${name}`;
  useEffect(() => {
    if (drafts.has(key)) {
      reset(drafts.get(key) as Values, {keepDefaultValues: true});
    }
    return subscribe({formState: {values: true}, callback: ({values}) => drafts.set(key, values)});
  }, [key, reset, subscribe]);
  return (): void => {
    drafts.delete(key);
  };
}
