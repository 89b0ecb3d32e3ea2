export { default } from '../../../refresh/Refresher.js';
