import { yupResolver } from '@hookform/resolvers/yup';
import { type DefaultValues, type FieldValues, type Path, type Resolver, useForm } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { serializeError } from '@/domain/errors';
import { useAsyncAction } from './useAsyncAction';

/** What `onSubmit` receives: the schema's parsed output, plus the form values that the schema does not declare. */
export type Output<Schema extends AnyObjectSchema, Values> = InferType<Schema> & Omit<Values, keyof InferType<Schema>>;

/**
 * A form whose fields hold text and whose `schema` parses it. A failed `onSubmit` keeps the input; its error appears
 * at the field that it names, or else as a message.
 */
export function useSchemaForm<Schema extends AnyObjectSchema, Values extends FieldValues>(
  schema: Schema,
  defaultValues: Values,
  onSubmit: (output: Output<Schema, Values>) => Promise<unknown>
) {
  const form = useForm<Values, unknown, Output<Schema, Values>>({
    defaultValues: defaultValues as DefaultValues<Values>,
    // yup types a schema's input as its output, but number fields hold text until they are parsed.
    resolver: yupResolver(schema) as Resolver<Values, unknown, Output<Schema, Values>>,
  });

  const [submitForm, isSubmitting] = useAsyncAction(() =>
    form.handleSubmit(async (output) => {
      try {
        await onSubmit(output);
      } catch (error) {
        const { code, params } = serializeError(error);
        if (!params.field) throw error;
        form.setError(params.field as Path<Values>, { message: `errors.${code}` }, { shouldFocus: true });
      }
    })()
  );

  return { form, submitForm, isSubmitting };
}
