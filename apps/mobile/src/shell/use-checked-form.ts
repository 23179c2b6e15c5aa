import { Refusal } from '@goodcheck/contracts/refusals';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { Action } from '../design-system';
import { useAction } from './use-action';

/**
 * A form that is checked by the schema that the server uses. A refusal that names one of its fields
 * shows at that field, and any other as `submit.error`.
 */
export function useCheckedForm<Values extends FieldValues, Checked extends FieldValues>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: DefaultValues<Values>,
  save: (values: Checked) => Promise<unknown>,
): { form: UseFormReturn<Values, unknown, Checked>; submit: Action } {
  const form = useForm<Values, unknown, Checked>({ defaultValues, resolver: zodResolver(schema) });

  async function saveOrMark(values: Checked) {
    try {
      await save(values);
    } catch (error) {
      if (!(error instanceof Refusal && error.field && error.field in defaultValues)) throw error;
      form.setError(
        error.field as FieldPath<Values>,
        { message: error.message },
        { shouldFocus: true },
      );
    }
  }

  return { form, submit: useAction(() => form.handleSubmit(saveOrMark)()) };
}
