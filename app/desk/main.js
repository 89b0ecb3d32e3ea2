import { createRoot } from 'react-dom/client';
import { API_URL } from '../src/shared.js';
import Root from './Root.js';
import Session from './stores/Session.js';

const session = new Session(API_URL);
session.watch();

createRoot(document.getElementById('root')).render(<Root session={session} />);
