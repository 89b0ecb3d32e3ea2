import { config } from 'zod';

// The page's content security policy forbids eval, which zod would try. This
// has to run before any schema is made.
config({ jitless: true });
