export const albumEndpoints = {};
