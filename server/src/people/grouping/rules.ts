import { randomUUID } from 'node:crypto';
import { distance } from '../../models/faces/embedding';
import {
    EARLY_FACES,
    type Face,
    type FaceIndex,
    type Group,
    LOOSE,
    meanOf,
    type Placing,
    type SingleFace,
} from './face-index';
import type { Shelf } from './shelf';

/* Apart from JOIN, these limits were chosen for SFace with `npm run bench -- faces`. */

/** A face joins a person when its mean distance to one of their groups is under this. */
const JOIN = 0.5;

/** Under this it settles there. Further out lie one person's poor photos, but also a relative's. */
const SETTLE = 0.42;

/** Two groups are one person when the mean distance between their faces is under this. */
const SAME_PERSON = 0.45;

/**
 * Three faces found a group when their mean distance is under this. The more loose faces there are,
 * the closer three strangers come by chance, so the limit falls by 0.02 for each tenfold past 100.
 */
const foundingLimit = (looseFaces: number): number =>
    0.46 - 0.02 * Math.max(0, Math.log10(looseFaces / 100));

/** How much nearer another group must be to take a settled face. */
const CLEARLY_NEARER = 0.1;

const CANDIDATES = 24;

/** A face, with where it is now. */
type Placed = Face & Placing;

export interface Plan {
    /** In order: a face may move twice. */
    moves: { face: Placed; to: Placing & { personId: string } }[];
    newPeople: string[];
    /** Pairs of people who turn out to be one. */
    alike: [string, string][];
}

const facesNear = (shelf: Shelf<SingleFace>, vector: Float32Array, limit: number): Placed[] =>
    shelf.near(vector, limit, CANDIDATES).map((found) => ({ ...found.item, vector: found.vector }));

/** Nobody is in a photo twice, which keeps apart relatives who stand side by side. */
const nearestGroup = (index: FaceIndex, face: Face) =>
    index.means
        .near(face.vector, JOIN, CANDIDATES)
        .find(({ item }) => !item.assetIds.has(face.assetId));

/** The two faces that make the tightest trio with `face`, if it is tight enough. */
function fellowFounders(index: FaceIndex, face: Face): Placed[] {
    if (face.clarity === 0) return [];
    const candidates = [
        ...facesNear(index.loose, face.vector, JOIN + 0.1),
        ...facesNear(index.fringe, face.vector, SETTLE),
    ].filter((other) => other.clarity > 0 && other.assetId !== face.assetId);
    let best = { mean: foundingLimit(index.loose.size), pair: [] as Placed[] };
    for (const [at, first] of candidates.entries()) {
        for (const second of candidates.slice(at + 1)) {
            const sides = [
                distance(face.vector, first.vector),
                distance(face.vector, second.vector),
                distance(first.vector, second.vector),
            ];
            const total = sides.reduce((sum, side) => sum + side);
            // Each of the three must be near enough to join the other two.
            const isEven = (total - Math.min(...sides)) / 2 < JOIN;
            if (total / 3 < best.mean && isEven && first.assetId !== second.assetId) {
                best = { mean: total / 3, pair: [first, second] };
            }
        }
    }
    return best.pair;
}

function move(index: FaceIndex, plan: Plan, face: Placed, to: Plan['moves'][number]['to']): void {
    index.put(face, to);
    plan.moves.push({ face, to });
}

/** Gives the group that the face has joined, if any. */
function joinNearest(index: FaceIndex, plan: Plan, face: Placed): Group | undefined {
    const nearest = nearestGroup(index, face);
    if (!nearest) return undefined;
    const { id, personId } = nearest.item;
    const groupId = nearest.distance < SETTLE ? id : null;
    if (groupId || personId !== face.personId) move(index, plan, face, { personId, groupId });
    return nearest.item;
}

function found(index: FaceIndex, plan: Plan, face: Placed): Group | undefined {
    const fellows = fellowFounders(index, face);
    if (fellows.length === 0) return undefined;
    const id = randomUUID();
    plan.newPeople.push(id);
    for (const each of [face, ...fellows]) move(index, plan, each, { personId: id, groupId: id });
    return index.groups.get(id);
}

/** A group that has grown may now be near faces that came before it. */
function gather(index: FaceIndex, plan: Plan, group: Group): void {
    for (let before = -1; before < plan.moves.length; ) {
        before = plan.moves.length;
        const mean = meanOf(group);
        const near = [
            ...facesNear(index.loose, mean, JOIN),
            ...facesNear(index.fringe, mean, JOIN),
        ];
        for (const face of near) joinNearest(index, plan, face);
    }
}

/** Takes back the faces that settled with a look-alike before their own group was there. */
function reclaim(index: FaceIndex, plan: Plan, group: Group): void {
    if (group.assetIds.size > EARLY_FACES) return;
    for (const face of facesNear(index.early, meanOf(group), SETTLE)) {
        const home = index.groups.get(face.groupId ?? '');
        if (!home || home.personId === group.personId || group.assetIds.has(face.assetId)) continue;
        const { size } = home.assetIds;
        const toOthers = (distance(face.vector, meanOf(home)) * size) / (size - 1);
        if (distance(face.vector, meanOf(group)) < toOthers - CLEARLY_NEARER) {
            move(index, plan, face, { personId: group.personId, groupId: group.id });
        }
    }
}

function noteAlike(index: FaceIndex, plan: Plan, group: Group): void {
    for (const { item: other } of index.means.near(meanOf(group), SAME_PERSON, CANDIDATES)) {
        if (other.personId === group.personId) continue;
        const werePicturedTogether = [...other.assetIds].some((id) => group.assetIds.has(id));
        if (!werePicturedTogether) plan.alike.push([other.personId, group.personId]);
    }
}

/** Works out what the new faces of one photo change. The index is left as it was. */
export function planPlacing(index: FaceIndex, faces: Face[]): Plan {
    const plan: Plan = { moves: [], newPeople: [], alike: [] };
    // When two faces of the photo are like one person, the likelier must get there first.
    const inTurn = faces
        .map((face) => ({ ...face, ...LOOSE, gap: nearestGroup(index, face)?.distance ?? JOIN }))
        .sort((a, b) => a.gap - b.gap);
    for (const face of inTurn) {
        index.put(face, LOOSE);
        const group = joinNearest(index, plan, face) ?? found(index, plan, face);
        if (!group) continue;
        reclaim(index, plan, group);
        gather(index, plan, group);
        noteAlike(index, plan, group);
    }
    for (const { face, to } of plan.moves.toReversed()) index.put(face, face, to);
    for (const face of faces) index.remove(face, LOOSE);
    return plan;
}
