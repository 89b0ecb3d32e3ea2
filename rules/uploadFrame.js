/** Where the frame may send. */
export const UPLOAD_PATHS = ['/complaints', '/complaints/messages'];

/**
 * All that runs in the browser's upload frame. It is text because the app writes
 * it into the frame, and the server allows it by its hash.
 */
export const UPLOAD_FRAME_SCRIPT = `
onmessage = ({ data: { body, headers, url }, ports: [port] }) => {
  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const header of headers) request.setRequestHeader(...header);
  request.onloadstart = request.upload.onprogress = ({ loaded }) =>
    port.postMessage({ loaded });
  request.onloadend = () =>
    port.postMessage({
      data: request.responseText,
      headers: request.getAllResponseHeaders(),
      status: request.status,
    });
  request.send(body);
};`;
