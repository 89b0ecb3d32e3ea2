export const domainOf = (email) => email.slice(email.lastIndexOf('@') + 1);

/** One name for pat@example.com and every pat+tag@example.com. */
export const mailboxOf = (email) => email.replace(/\+[^@]*@/, '@');
