export const sentenceEndpoints = {};
