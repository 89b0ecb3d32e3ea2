import { useEffect } from 'react';
import { announce } from '../device/announce.js';

/** Has screen readers say the text whenever it changes. It leaves the page with its view. */
export default function useAnnouncement(text) {
  useEffect(() => (text ? announce(text) : undefined), [text]);
}
