import { ApiError } from '@gallery/api';
import { errorCode, reasonOf } from './problem';

export const diskFull = (): ApiError => new ApiError(507, 'disk_full', "The server's disk is full");

/** 53100 is PostgreSQL's code. */
export const isDiskFull = (error: unknown): boolean =>
    /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/.test(errorCode(error) ?? '');

const OUTAGE_CODES = /^(STORAGE_OUTAGE|EROFS|EMFILE|ECONNRE\w+|SQLITE_IOERR\w*|57P0\d|08\d{3})$/;

/** The disk, the bucket or the database is at fault, so the same work will succeed later. */
export const isOutage = (error: unknown): boolean =>
    isDiskFull(error) ||
    OUTAGE_CODES.test(errorCode(error) ?? '') ||
    // pg gives these no code.
    /^(Connection terminated|Client has encountered a connection error)/.test(reasonOf(error));
