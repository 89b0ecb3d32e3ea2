import { useEffect } from 'react';
import { announce } from '../device/announce.js';

/** Has screen readers say the text whenever it changes. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
