export const setUpLink = {
    key: (): string | null =>
        location.pathname === '/setup' ? new URLSearchParams(location.search).get('key') : null,
    forget(): void {
        if (location.pathname === '/setup') history.replaceState(null, '', '/');
    },
};
