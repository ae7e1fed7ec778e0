import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for the Chromium that CHROMIUM names, or the one on the PATH, or its own. */
export const launchOptions = {
    executablePath:
        process.env.CHROMIUM ??
        NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};
