import * as z from 'zod';

// Enough of each reply to know that it is our server's. Other fields pass through.

const record = z.looseObject;
const listOf = (item) => record({ items: z.array(item) });
const withId = record({ id: z.string() });

export const ACCEPTED = 202;
export const NO_CONTENT = 204;

export const problemReply = record({
  code: z.string(),
  status: z.number(),
  title: z.string(),
});
export const listReply = listOf(withId);
export const pageReply = listReply.extend({ total: z.number() });
export const businessReply = withId.extend({ permits: z.array(record({})) });
export const receiptReply = withId.extend({ refCode: z.string().length(8) });
export const accountReply = record({ email: z.string(), userId: z.string() });
export const signInReply = record({ account: accountReply, token: z.string() });
export const permitReply = record({ business: withId, number: z.string() });
export const linkReply = withId.extend({ state: z.string() });
