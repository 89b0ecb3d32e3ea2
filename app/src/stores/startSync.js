import { reaction, runInAction } from 'mobx';
import { watchConnection } from '../device/connection.js';
import { watchForeground } from '../device/foreground.js';
import { askBeforeUnload, watchOtherTabs } from '../device/tabs.js';
import { bestEffort } from './StorageStore.js';

const QUEUE_TICK_MS = 1000;
const HEALTH_TICK_MS = 5000;

function every(ms, task) {
  const timer = setInterval(task, ms);
  return () => clearInterval(timer);
}

/** Makes the stores follow the network, the clock and other tabs. Returns its stop. */
export default function startSync(stores) {
  const { apiUrl, complaints, server, session, storage } = stores;
  const { sender } = complaints.outbox;

  function catchUp() {
    sender.flush();
    server.check();
  }

  // What the system says of the network is a hint; only a request's result counts.
  function onConnection(isOnline) {
    if (isOnline !== server.seemsOffline) return;
    runInAction(() => (server.seemsOffline = !isOnline));
    if (isOnline) sender.restart();
    server.check();
  }

  const stops = [
    every(QUEUE_TICK_MS, sender.sendDue),
    every(HEALTH_TICK_MS, server.checkIfNeeded),
    watchForeground((isActive) => isActive && catchUp()),
    watchConnection(apiUrl, onConnection),
    // If a try failed because the server is down, its return ends the backoff.
    reaction(
      () => [...sender.retries.values()].reduce((n, s) => n + s.tries, 0),
      (failures, before) => failures > before && server.check(),
    ),
    reaction(
      () => server.unreachable,
      (isUnreachable) => isUnreachable || sender.flush(),
    ),
    watchOtherTabs((key) => bestEffort(complaints.reload(key))),
    watchOtherTabs((key) => bestEffort(session.reload(key))),
    askBeforeUnload(() => storage.isBlocked && complaints.rows.length > 0),
    sender.stop,
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}
