import type { Migration } from './migration';

export const sync: Migration = () => [];
