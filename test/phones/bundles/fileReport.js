// Opens a release bundle and files one report with the real server:
// `node test/phones/bundles/fileReport.js PLATFORM BUNDLE BUILT_URL LANGUAGE`.
// app/scripts/checkPhones.mjs builds the bundles and runs this.
import assert from 'node:assert/strict';
import { translator } from '../../../rules/messages/translator.js';
import { eventually } from '../../support/eventually.js';
import { emit } from '../../support/phone/events.js';
import { removeFolders, resetState, state } from '../../support/phone/state.js';
import { startServer } from '../../support/server.js';
import { REF_CODE } from '../../support/steps.js';
import { writeComplaint } from '../../support/steps/complaint.js';
import { textOf } from './fabric.js';
import { launch } from './launch.js';

const [platform, bundle, builtUrl, language] = process.argv.slice(2);
const t = translator(language);

/** As much of the journeys' driver as this one needs. */
function driverOf(fabric) {
  const find = (what, test) =>
    eventually(() => fabric.views().find(test), what);
  const named = (name, test) =>
    find(
      name,
      (view) => view.props.accessibilityLabel?.startsWith(name) && test(view),
    );
  const isInput = ({ name }) => name.includes('TextInput');

  return {
    press: async (name) =>
      fabric.tap(await named(name, (view) => view.props.accessible)),
    see: (what, test) =>
      find(what, (view) => view.name === 'RCTText' && test(view)),
    t,
    async turnOn(name) {
      const view = await named(name, (one) => one.name.includes('Switch'));
      fabric.send(view, 'topChange', { value: true });
    },
    async type(name, text) {
      const view = await named(name, isInput);
      fabric.send(view, 'topChange', { eventCount: 1, text });
    },
  };
}

async function fileReport(app, server) {
  await app.see('Home', (view) => textOf(view) === t('home.title'));
  await writeComplaint(app);
  await app.turnOn(t('safety.keepNothing.label'));
  await app.press(t('common.submitReport'));
  const code = await app.see('the code', (view) => REF_CODE.test(textOf(view)));

  const reply = await fetch(
    `${server.url}/complaints/status?refCodes=${textOf(code)}`,
  );
  assert.match(await reply.text(), /"status":"submitted"/);

  // Android takes its colors only in new views. The code, which the phone no
  // longer stores, must outlast them.
  await eventually(
    () => !`${[...state.storage]}`.includes(textOf(code)),
    'the report to leave the storage',
  );
  emit('appearanceChanged', { colorScheme: 'dark' });
  await app.see(
    'the code, in the dark',
    (view) =>
      textOf(view) === textOf(code) &&
      (platform === 'ios' || view.tag !== code.tag),
  );
}

resetState();
state.language = language;
const server = await startServer({}, { sampleReports: false });

// The first error ends the run, wherever it comes from.
const failure = await new Promise((resolve, onError) => {
  process.on('uncaughtException', onError);
  const serverUrl = server.url;
  const fabric = launch({ builtUrl, bundle, onError, platform, serverUrl });
  fileReport(driverOf(fabric), server).then(resolve, onError);
}).catch((error) => error);

await server.stop();
removeFolders();
if (failure) console.error(failure);
// The app's timers would keep this process alive.
process.exit(failure ? 1 : 0);
