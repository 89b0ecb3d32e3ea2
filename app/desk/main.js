import { createRoot } from 'react-dom/client';
import { API_URL } from '../src/shared.js';
import Root from './Root.js';
import SessionStore from './stores/SessionStore.js';

const session = new SessionStore(API_URL);
session.watch();

createRoot(document.getElementById('root')).render(<Root session={session} />);
