import { library } from './001-library';

/** Each runs once, in a transaction. A released migration never changes. */
export const migrations: string[][] = [library];
