/** A shared link opens in the browser, never in the phone app. */
export const sharedBusinessId = () => undefined;
