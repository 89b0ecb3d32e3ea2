export { default } from '../../jobs.js';
