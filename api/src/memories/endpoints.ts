export const memoryEndpoints = {};
