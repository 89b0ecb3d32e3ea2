import { serializerCompiler } from 'fastify-type-provider-zod';
import { validate } from '../../../rules/validate.js';
import { invalidInput } from '../problems.js';

const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { fields, value } = validate(schema, input);
    return fields ? { error: invalidInput(fields) } : { value };
  };

/**
 * The `validatorCompiler` of a route whose handler checks the input itself, so
 * that its schemas only describe it.
 */
export const checkedByHandler = () => (value) => ({ value });

/** Given these from the start, Fastify does not load its own. */
export const compilersFactory = {
  buildSerializer: () => serializerCompiler,
  buildValidator: () => validatorCompiler,
};
