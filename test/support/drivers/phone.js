import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { switchLanguage } from '../../../app/src/i18n.js';
import createRoot from '../../../app/src/Root.js';
import { translator } from '../../../rules/messages/translator.js';
import { phone } from '../phone/index.js';
import { state } from '../phone/state.js';
import { RAW_KEY } from '../rawKeys.js';

// The journeys' hands and eyes under React Native's Jest preset. browser.js has
// the same methods.

export const describeJourney = describe;

const PATIENCE = { interval: 25, timeout: 30_000 };
const ROLES = /^(button|radio|switch)$/;

const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const wordsOf = (node) =>
  typeof node === 'string'
    ? node
    : [
        nameOf(node),
        node.props.placeholder,
        ...(node.children ?? []).map(wordsOf),
      ].join(' ');

function refuseRawKeys() {
  const words = [screen.toJSON() ?? []].flat().map(wordsOf).join(' ');
  const [key] = RAW_KEY.exec(words) ?? [];
  if (key) throw new Error(`The screen shows the key ${key}.`);
}

const until = (probe, what = 'a condition') =>
  waitFor(async () => {
    const found = await probe();
    if (!found) throw new Error(`Gave up waiting for ${what}.`);
    return found;
  }, PATIENCE);

const controls = (name) => screen.queryAllByRole(ROLES, { name });
const control = (name) => until(() => controls(name)[0], `the control ${name}`);
const field = (name) =>
  until(
    () =>
      screen.queryAllByLabelText(name).find(({ type }) => type === 'TextInput'),
    `the field ${name}`,
  );

async function press(name) {
  const target = await control(name);
  refuseRawKeys();
  await act(async () => {
    const { accessibilityRole, on, value = on } = target.props;
    if (accessibilityRole === 'switch')
      fireEvent(target, 'valueChange', !value);
    else fireEvent.press(target);
  });
}

export async function openApp(url, { language = 'en' } = {}) {
  // The app runs on real timers and sockets, so updates come when they come.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone.reset();
  state.language = language;
  let Root;
  function launch() {
    Root = createRoot(url);
    render(<Root />);
  }
  launch();

  return {
    addPhoto(bytes) {
      phone.offerPhotos(bytes);
      return press(translator(language)('photos.choose'));
    },
    announcements: phone.announcements,
    async close() {
      await cleanupAsync();
      phone.setOnline(false);
      switchLanguage('en');
    },
    controlNames: (name) => controls(name).map(nameOf),
    denyLocation: phone.denyLocation,
    gone: (text) =>
      until(() => screen.queryAllByText(text).length === 0, `${text} to go`),
    isDisabled: async (name) =>
      (await control(name)).props.accessibilityState.disabled,
    openedLinks: phone.openedLinks,
    phone,
    press,
    async pressTwice(name) {
      const target = await control(name);
      await act(async () => [fireEvent.press(target), fireEvent.press(target)]);
    },
    async relaunch(meanwhile) {
      screen.unmount();
      await meanwhile?.();
      launch();
    },
    /** As Android does when it destroys the activity, but not the process. */
    async remount(meanwhile) {
      screen.unmount();
      await meanwhile?.();
      render(<Root />);
    },
    async see(text) {
      const found = await until(
        () => screen.queryAllByText(text)[0],
        `the text ${text}`,
      );
      refuseRawKeys();
      return textOf(found);
    },
    seeImage: (name) =>
      until(() => screen.queryAllByLabelText(name)[0], `the image ${name}`),
    setOnline: (isOnline) => act(async () => phone.setOnline(isOnline)),
    storage: phone.storage,
    t: translator(language),
    texts: (text) => screen.queryAllByText(text).map(textOf),
    type: async (name, text) => fireEvent.changeText(await field(name), text),
    until,
    valueOf: async (name) => (await field(name)).props.value,
  };
}
