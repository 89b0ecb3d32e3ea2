export const EMERGENCY_PHONE = '911';
export const TRAFFICKING_HOTLINE = { call: '1-888-373-7888', text: '233733' };

const section = (name, points) => ({
  name,
  points: points.map((point) => `safety.${name}.${point}`),
  title: `safety.${name}.title`,
});

/** The answer to "Is this safe?", as messages, for the app and the privacy page. */
export const SAFETY_SECTIONS = [
  section('hides', ['identity', 'publicity', 'photos', 'keepNothing', 'exit']),
  section('cannotHide', ['content', 'device', 'network', 'timing', 'watching']),
  section('safer', ['device', 'window']),
];
