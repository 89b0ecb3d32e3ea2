import { eventSource } from './events.js';
import { state } from './state.js';

export const AppState = {
  ...eventSource,
  getConstants: () => ({ initialAppState: state.appState }),
  getCurrentAppState: (callback) => callback({ app_state: state.appState }),
};

/** Android's IntentAndroid, and iOS's LinkingManager. */
export const linking = {
  ...eventSource,
  // From Android 11 on, for any scheme that the manifest does not list.
  canOpenURL: async () => false,
  getInitialURL: async () => null,
  async openSettings() {
    state.openedLinks.push('app-settings:');
  },
  async openURL(url) {
    if (!state.canOpenLinks) throw new Error(`Could not open URL '${url}'`);
    state.openedLinks.push(url);
  },
};

export const ShareModule = {
  async share({ message }) {
    state.sharedTexts.push(message);
    return { action: 'sharedAction' };
  },
};

export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, onError, onDone) {
    state.sharedTexts.push(message);
    onDone(true, 'com.apple.UIKit.activity.Message');
  },
};

/** An Android dialog: it takes its own half of the choice, and keeps the other. */
const dialog = (action, merge) => ({
  async open({ value }) {
    if (!state.dateTime) return { action: 'dismissedAction' };
    const timestamp = merge(state.dateTime, new Date(value));
    return {
      action,
      timestamp,
      utcOffset: -new Date(timestamp).getTimezoneOffset(),
    };
  },
});

const join = (day, time) =>
  new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0);

export const RNCDatePicker = dialog('dateSetAction', join);
export const RNCTimePicker = dialog('timeSetAction', (chosen, shown) =>
  join(shown, chosen),
);
