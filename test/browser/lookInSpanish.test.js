import { lookAtTours } from './lookAtTours.js';

lookAtTours({ colorScheme: 'dark', language: 'es' });
