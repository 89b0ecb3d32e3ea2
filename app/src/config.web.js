export { version as APP_VERSION } from '../package.json';

export const API_URL = window.location.origin;

export const HAS_PLATFORM_MAP = false;
