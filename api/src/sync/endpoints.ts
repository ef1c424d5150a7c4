export const syncEndpoints = {};
