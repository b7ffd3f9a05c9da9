import { zodResolver } from '@hookform/resolvers/zod';
import { getValidationCode } from '@sagitta/core/api/getValidationCode.ts';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** A form that validates with the same schema and codes as the server. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: getValidationCode }),
    defaultValues,
  });
}
