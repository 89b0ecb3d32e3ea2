import axios from 'axios';
import { Platform } from 'react-native';
import { currentLanguage } from '../i18n.js';
import ApiError from './ApiError.js';
import { problemReply } from './replies.js';

export const TIMEOUT_MS = 15_000;

function problemIn({ data, headers }) {
  return String(headers['content-type']).includes('application/problem+json')
    ? problemReply.safeParse(data).data
    : undefined;
}

/**
 * Returns `request(shape, axiosConfig)`. Only a reply of that shape counts,
 * since a Wi-Fi login page answers 200 too.
 */
export default function requester(baseURL) {
  const client = axios.create({
    adapter: Platform.OS === 'web' ? 'fetch' : 'xhr',
    baseURL,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    // A proxy's cookie could tie a complaint to an account. In a browser only
    // fetch can leave cookies out.
    withCredentials: false,
  });

  return async (shape, config) => {
    const headers = { 'Accept-Language': currentLanguage(), ...config.headers };
    const response = await client
      .request({ ...config, headers })
      .catch(({ code }) => {
        throw new ApiError(undefined, { timedOut: code === 'ETIMEDOUT' });
      });
    if (response.status >= 300) {
      throw new ApiError(problemIn(response), {
        retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
        status: response.status,
      });
    }
    if (typeof shape === 'number') {
      if (response.status !== shape) throw new ApiError();
      return undefined;
    }
    const reply = shape.safeParse(response.data);
    if (!reply.success) throw new ApiError();
    return reply.data;
  };
}
