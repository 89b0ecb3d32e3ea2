import { newId } from '../device/ids.js';

/**
 * The body and content type for text fields and JPEG photos. React Native's
 * FormData takes no bytes, and through axios on Android it loses its boundary.
 */
export default function multipart(fields, photos) {
  const boundary = newId();
  const encode = (text) => new TextEncoder().encode(text);
  const head = (name) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;

  const chunks = [
    ...Object.entries(fields)
      .filter(([, value]) => value != null)
      .map(([name, value]) => encode(`${head(name)}\r\n\r\n${value}\r\n`)),
    ...photos.flatMap((bytes) => [
      encode(
        `${head('photos')}; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
      ),
      bytes,
      encode('\r\n'),
    ]),
    encode(`--${boundary}--\r\n`),
  ];

  const body = new Uint8Array(
    chunks.reduce((size, chunk) => size + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.length;
  }
  return { body, contentType: `multipart/form-data; boundary=${boundary}` };
}
