import { parentPort, workerData } from 'node:worker_threads';
import { errorCode, reasonOf } from '../problem';
import { connectSqlite } from './sqlite-connection';

const connection = connectSqlite(workerData);

parentPort?.on('message', (query: { sql: string; parameters: unknown[] } | 'close') => {
    if (query === 'close') {
        connection.close();
        parentPort?.close();
        return;
    }
    try {
        parentPort?.postMessage({ result: connection.run(query.sql, query.parameters) });
    } catch (error) {
        parentPort?.postMessage({ failure: { message: reasonOf(error), code: errorCode(error) } });
    }
});
