import { createFakeServer } from '@gallery/api/fake';

export const SERVER_URL = 'https://photos.example.com';

/** The one fake that the app talks to in a test file. Each test takes its own user. */
export const fake = createFakeServer();
