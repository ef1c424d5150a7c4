import { parentPort, workerData } from 'node:worker_threads';
import { errorCode, reasonOf } from '../problem';
import { connectSqlite, type SqliteConnection } from './sqlite-connection';

let connection: SqliteConnection | undefined;

parentPort?.on('message', (query: { sql: string; parameters: unknown[] } | 'close') => {
    if (query === 'close') {
        connection?.close();
        parentPort?.close();
        return;
    }
    try {
        // Opened here, so that a failure to open reaches the caller with its reason and code.
        connection ??= connectSqlite(workerData);
        parentPort?.postMessage({ result: connection.run(query.sql, query.parameters) });
        connection.tidy();
    } catch (error) {
        parentPort?.postMessage({ failure: { message: reasonOf(error), code: errorCode(error) } });
    }
});
