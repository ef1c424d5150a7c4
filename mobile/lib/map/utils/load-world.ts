import type { PackedWorld } from './world';

/** Required here, so that a phone that has Google's tiles never builds it. */
export const loadWorld = async (): Promise<PackedWorld> => require('../data/world.json');
