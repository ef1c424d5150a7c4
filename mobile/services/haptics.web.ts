export const haptics = { tap(): void {}, tick(): void {} };
