/** A plain link, which the browser hands to a phone app if it has one. */
export const dialerLink = (address) => ({ href: address });
