import type { PackedWorld } from './world';

/** A file of its own in the web build, fetched from the server when a map is first drawn. */
export const loadWorld = async (): Promise<PackedWorld> =>
    (await import('../data/world.json')).default as PackedWorld;
