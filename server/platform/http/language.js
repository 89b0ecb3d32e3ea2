import { negotiate } from '@fastify/accept-negotiator';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
} from '../../../rules/messages/languages.js';

/** The language that a request's Accept-Language asks for. Regions do not count. */
export const languageOf = ({ headers }) =>
  negotiate(
    headers['accept-language']?.toLowerCase().replace(/-\w+/g, ''),
    Object.keys(LANGUAGES),
  ) ?? DEFAULT_LANGUAGE;
