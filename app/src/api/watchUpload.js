/** The axios settings that call `onUploadProgress({ loaded })` as an upload moves. */
export default function watchUpload({ onUploadProgress }) {
  return { onUploadProgress };
}
