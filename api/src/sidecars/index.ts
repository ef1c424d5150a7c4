export type { SidecarFacts } from './facts';
export { type FileName, sidecarFinder, sidecarKind, takeoutFolder } from './matching';
export { parseTakeout, type TakeoutFile } from './takeout';
export { parseXmp, writeXmp } from './xmp';
