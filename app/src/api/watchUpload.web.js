import axios from 'axios';
import { UPLOAD_FRAME_SCRIPT } from '../../../rules/uploadFrame.js';

// Only XMLHttpRequest reports progress, and it leaves cookies out only across
// origins. So it runs in a sandboxed frame, which has an origin of its own.

const START_MS = 3000;

/** Resolves to the reply, or to nothing if the frame could not send or read one. */
function sendFromFrame(config, onUploadProgress) {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    sandbox: 'allow-scripts',
    srcdoc: `<script>${UPLOAD_FRAME_SCRIPT}</script>`,
  });
  const { port1, port2 } = new MessageChannel();
  const upload = {
    body: config.data,
    headers: Object.entries(config.headers.toJSON()),
    url: new URL(axios.getUri(config), location.href).href,
  };
  return new Promise((resolve, reject) => {
    const blocked = setTimeout(resolve, START_MS);
    config.signal.addEventListener('abort', reject);
    port1.onmessage = ({ data: news }) => {
      clearTimeout(blocked);
      if ('loaded' in news) onUploadProgress(news);
      else resolve(news.status > 0 ? news : undefined);
    };
    frame.onload = () => frame.contentWindow.postMessage(upload, '*', [port2]);
    document.body.append(frame);
  }).finally(() => {
    port1.close();
    frame.remove();
  });
}

/**
 * A proxy's own refusal, such as a 413, is hidden from another origin. So an upload
 * with no reply to read goes once more from the page, after `onUnwatched()`.
 */
export default function watchUpload({
  isLarge,
  onUnwatched,
  onUploadProgress,
}) {
  if (!isLarge) return {};
  return {
    async adapter(config) {
      const reply = await sendFromFrame(config, onUploadProgress);
      if (reply) return reply;
      onUnwatched();
      return axios.getAdapter('fetch', config)(config);
    },
  };
}
