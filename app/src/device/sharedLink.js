/** A link opens in the browser, never in the phone app. */
export const linkedScreen = () => null;
