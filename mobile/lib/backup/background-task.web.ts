// A browser can do nothing while its page is closed.
export {};
