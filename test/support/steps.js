export * from './steps/account.js';
export * from './steps/breach.js';
export * from './steps/complaint.js';
export * from './steps/search.js';

export const REF_CODE = /^[0-9A-HJKMNP-TV-Z]{8}$/;
