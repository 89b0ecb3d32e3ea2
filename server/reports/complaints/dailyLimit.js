import { COMPLAINTS_PER_DEVICE_PER_DAY } from '../../../rules/complaints.js';
import { isBlank } from '../../../rules/fields.js';
import { message } from '../../../rules/messages/message.js';
import { texasDay } from '../../../rules/time.js';
import { spend, untilTexasMidnight } from '../../platform/limits/counters.js';

const daily = { problem: 'daily_limit', window: untilTexasMidnight };

const PER_DEVICE = {
  ...daily,
  max: COMPLAINTS_PER_DEVICE_PER_DAY,
  name: 'complaints per device',
  title: message('requests.deviceLimit', {
    max: COMPLAINTS_PER_DEVICE_PER_DAY,
  }),
};

// Telling these senders apart would take their network address, so they share
// one allowance. Using it up keeps no device from reporting.
export const WITHOUT_DEVICE = {
  ...daily,
  max: 2000,
  name: 'complaints without a device token',
  title: 'requests.noDeviceLimit',
};

/** Counts a complaint, or throws the 429. A token's hash differs each day. */
export function countComplaint(trx, deviceToken, now) {
  const day = texasDay(now);
  return isBlank(deviceToken)
    ? spend(trx, WITHOUT_DEVICE, day, now)
    : spend(trx, PER_DEVICE, `${day} ${deviceToken}`, now);
}
