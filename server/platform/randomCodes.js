import { randomCode, REF_CODE_LENGTH } from '../../rules/followUp.js';

export const newRefCode = () => randomCode(REF_CODE_LENGTH);
