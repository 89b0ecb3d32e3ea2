import { makeAutoObservable } from 'mobx';

/**
 * Makes a store's public members observable, with its actions bound. React
 * Native's Babel preset turns #private members into locked properties, which
 * MobX must leave alone.
 */
export default function makeStore(store, overrides) {
  const locked = Object.entries(Object.getOwnPropertyDescriptors(store))
    .filter(([, { configurable }]) => !configurable)
    .map(([name]) => [name, false]);
  makeAutoObservable(
    store,
    { ...Object.fromEntries(locked), ...overrides },
    { autoBind: true },
  );
}
