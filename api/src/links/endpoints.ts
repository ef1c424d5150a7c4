export const linkEndpoints = {};
