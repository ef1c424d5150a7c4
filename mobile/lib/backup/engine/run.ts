import type { Client } from '@gallery/api';
import type { Phone } from '../../../services/phone-types';
import type { DeviceDatabase } from '../../../stores/db/database';

/** What each step of one run of the engine is given. */
export interface Run {
    db: DeviceDatabase;
    api: Client;
    phone: Phone;
    signal: AbortSignal;
    /** Set once the way to the server has refused larger parts. */
    partBytes?: number;
}
