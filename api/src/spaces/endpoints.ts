export const spaceEndpoints = {};
