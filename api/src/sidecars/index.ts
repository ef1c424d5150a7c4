export { type SidecarFacts, tidyTitle } from './facts';
export { parseICloudList } from './icloud';
export { type FileName, sidecarFinder, sidecarKind, takeoutFolder } from './matching';
export { parseTakeout, type TakeoutFile } from './takeout';
export { parseXmp, writeXmp } from './xmp';
