import { z } from 'zod';

// The page's security policy forbids generated code, which zod would otherwise try.
z.config({ jitless: true });

// Tests put the in-memory fake here.
export { createClient } from '@gallery/api';
