import type { Engine } from '../database';

/** Runs `body` for each row, on an event such as `after insert on assets`. */
export const trigger = (engine: Engine, name: string, event: string, body: string): string[] =>
    engine === 'sqlite'
        ? [`create trigger ${name} ${event} begin ${body} end`]
        : [
              `create function ${name}() returns trigger language plpgsql
                  as $$ begin ${body} return coalesce(new, old); end $$`,
              `create trigger ${name} ${event} for each row execute function ${name}()`,
          ];
