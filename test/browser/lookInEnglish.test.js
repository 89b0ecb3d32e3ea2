import { lookAtTours } from './lookAtTours.js';

lookAtTours({ colorScheme: 'light', language: 'en' });
