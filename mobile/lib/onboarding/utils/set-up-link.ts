/** The set-up link is opened in a browser, never in the phone app. */
export const setUpLink = { key: (): string | null => null, forget(): void {} };
