import type { Migration } from './migration';
import { statementTrigger, trigger } from './trigger';

const CONTENTS = [
    { owner: 'collections', table: 'collectionAssets', column: 'collectionId' },
    { owner: 'people', table: 'personAssets', column: 'personId' },
];

const EVENTS = { new: 'insert', old: 'delete' };

/** A collection's or a person's `revision` moves whenever an asset enters or leaves. */
export const revisions: Migration = (_, engine) =>
    CONTENTS.flatMap(({ owner, table, column }) => [
        `alter table ${owner} add column revision bigint not null default 0`,
        ...(['new', 'old'] as const).flatMap((row) => {
            const [name, event] = [`${owner}_revised_${row}`, `${EVENTS[row]} on "${table}"`];
            const revise = `update ${owner} set revision = revision + 1 where id`;
            return engine === 'sqlite'
                ? trigger(engine, name, `after ${event}`, `${revise} = ${row}."${column}";`)
                : statementTrigger(
                      name,
                      event,
                      [row],
                      `${revise} in (select "${column}" from ${row}_rows);`
                  );
        }),
    ]);
