import { COMPLAINTS_PER_DEVICE_PER_DAY } from '../../../../rules/complaints.js';

export const EARLIER_VERSION =
  'An earlier version of this report was already filed under this code. Your later changes were not sent.';

/** `{ title, text }` for a complaint that the server does not have. */
export function whyUnsent(entry, setback) {
  if (entry.status === 'failed') {
    return {
      text: Object.values(entry.errors).join(' '),
      title: 'The server could not accept this report',
    };
  }
  if (setback?.code === 'daily_limit') {
    return {
      text: `One device can send ${COMPLAINTS_PER_DEVICE_PER_DAY} reports a day. This one is saved, and goes out when the app is open after midnight.`,
      title: 'Will send tomorrow',
    };
  }
  return setback
    ? {
        text: 'It is saved on this device, and goes out by itself while the app is open and connected.',
        title: 'Will send when online',
      }
    : { text: 'It is saved on this device.', title: 'Sending your report…' };
}
