import DeviceError from './DeviceError.js';
import { appleMapsLink, geoLink } from './mapsLinks.js';

const HANDOVER_MS = 1_500;

const mapsLink = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
  ? appleMapsLink
  : geoLink;

/** The only sign that an app took the link is that the page loses focus. */
export const openDirections = (business) =>
  new Promise((resolve, reject) => {
    const opened = () => resolve();
    window.addEventListener('blur', opened);
    window.open(mapsLink(business), '_self');
    setTimeout(() => {
      window.removeEventListener('blur', opened);
      if (document.hidden) resolve();
      else reject(new DeviceError('unavailable'));
    }, HANDOVER_MS);
  });
