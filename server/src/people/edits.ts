import { invalid, type Person } from '@gallery/api';
import { flag, type Transaction } from '../platform/database';
import { nextVersion } from '../platform/database/version';
import { getPerson } from './queries';

export async function editPerson(
    tx: Transaction,
    ownerId: string,
    edit: { id: string; name?: string; isHidden?: boolean }
): Promise<Person> {
    const person = await getPerson(tx, ownerId, edit.id);
    const { name = person.name, isHidden = person.isHidden } = edit;
    await tx
        .updateTable('people')
        .set({ name, isHidden: flag(isHidden) })
        .where('id', '=', person.id)
        .execute();
    return { ...person, name, isHidden };
}

export async function mergePeople(
    tx: Transaction,
    ownerId: string,
    keptId: string,
    otherId: string
): Promise<Person> {
    if (keptId === otherId) throw invalid('Choose two different people');
    const kept = await getPerson(tx, ownerId, keptId);
    const other = await getPerson(tx, ownerId, otherId);
    await tx
        .updateTable('faces')
        .set({ personId: keptId, ownerId, version: await nextVersion(tx) })
        .where('personId', '=', otherId)
        .execute();
    await tx.deleteFrom('people').where('id', '=', otherId).execute();
    return editPerson(tx, ownerId, { id: keptId, name: kept.name || other.name });
}
