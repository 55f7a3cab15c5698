import { z } from 'zod';

// The web app's content policy forbids eval, which zod would try as each schema loads.
z.config({ jitless: true });
