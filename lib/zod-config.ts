import { z } from 'zod';

// Zod would otherwise compile schemas with `new Function`, which the web build's policy forbids.
z.config({ jitless: true });
