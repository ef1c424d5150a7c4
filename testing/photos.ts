import { readdirSync, readFileSync } from 'node:fs';
import { packagePath } from '../server/src/platform/package';

const PHOTOS_DIR = packagePath('testing', 'photos');

/** What each photo shows, which is also its file's name: `beach`, `dogs`, `mountains`, ... */
export const PHOTO_NAMES = readdirSync(PHOTOS_DIR)
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => name.replace('.jpg', ''));

/** Upload it under another name, or a search finds it by its name and not by what it shows. */
export const readPhoto = (name: string): Buffer => readFileSync(`${PHOTOS_DIR}/${name}.jpg`);
