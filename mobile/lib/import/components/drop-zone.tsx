/** Only a browser has files dropped on it. */
export const DropZone = (): null => null;
