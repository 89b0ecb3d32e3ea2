const askForFiles = (attributes) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const finish = () => {
      resolve([...input.files]);
      input.remove();
    };
    Object.assign(input, attributes, {
      accept: 'image/*,.heic,.heif',
      hidden: true,
      oncancel: finish,
      onchange: finish,
      type: 'file',
    });
    // Safari reports no choice to an input that is outside the page.
    document.body.append(input);
    input.click();
  });

/** A phone's browser opens the camera; a computer's asks for a file. */
export const openCamera = () => askForFiles({ capture: 'environment' });

export const openLibrary = (limit) => askForFiles({ multiple: limit > 1 });

/** The browser lends the user's own file and makes no copy. */
export function discardOriginals() {}

export const abandonedOriginals = async () => [];

export const openAppSettings = undefined;
