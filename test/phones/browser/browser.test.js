import { describeInChromium } from '../../support/chromium.js';
import { adapterPage } from './adapterPage.js';
import otherAdaptersTests from './otherAdapters.js';
import outlineMapTests from './outlineMap.js';
import photosTests from './photos.js';

// One test file, so that the page is built once: Vite refuses two builds of a
// project at a time.
describeInChromium('in a browser', () => {
  const tab = adapterPage();

  describe('the photo adapter', () => photosTests(tab));
  describe('the other adapters', () => otherAdaptersTests(tab));
  describe('the outline map', () => outlineMapTests(tab));
});
