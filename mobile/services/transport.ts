// Tests put the in-memory fake here.
export { createClient } from '@gallery/api';
