import * as z from 'zod';
import { line, optional, pageNumber } from '../../../rules/fields.js';

export const idParams = z.object({ id: line('fields.id').toLowerCase() });

/** The query string of a list: `filters`, all optional, a page, and no more. */
export const listQuery = (filters) =>
  z.strictObject(
    Object.fromEntries(
      Object.entries({ ...filters, page: pageNumber }).map(([name, schema]) => [
        name,
        optional(schema),
      ]),
    ),
  );

export const pageReply = (item) =>
  z.object({ items: z.array(item), page: z.int(), total: z.int() });
