import type { LaunchOptions } from '@playwright/test';
import { onPath } from './tools';

/** A name for loopback that browsers do not treat as secure, like a server on a home network. */
export const PLAIN_HOST = 'gallery.local';

/** Without a Chromium on PATH or in the setting, Playwright uses its own. */
export const launchOptions: LaunchOptions = {
    executablePath: process.env.GALLERY_TEST_CHROMIUM ?? onPath('chromium'),
    args: [
        '--disable-quic',
        `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
    ],
};

export const PHONE = {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
};

export const DESKTOP = {
    viewport: { width: 1280, height: 800 },
    deviceScaleFactor: 1,
    hasTouch: false,
    isMobile: false,
};
