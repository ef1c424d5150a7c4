import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byLabel, type LabelledFace, peopleIn } from '../../../../bench/support/face-scores';
import { FACE_DIMENSIONS } from '../../models/faces/embedding';

let made = 0;

/**
 * A face whose likeness to another is the dot product of their `traits`. The rest of its length
 * lies on an axis of its own.
 */
function face(label: string, traits: number[], details: Partial<LabelledFace> = {}): LabelledFace {
    const vector = new Float32Array(FACE_DIMENSIONS);
    vector.set(traits);
    vector[8 + (made++ % 120)] = Math.sqrt(1 - Math.hypot(...traits) ** 2);
    return { id: `${made}`, assetId: `${made}`, clarity: 1, vector, label, ...details };
}

const times = (count: number, make: () => LabelledFace): LabelledFace[] =>
    Array.from({ length: count }, make);

/** Who ends up together when each face arrives by itself, such as `['anna×3', 'ben×4']`. */
const outcome = (faces: LabelledFace[]): string[] =>
    peopleIn(faces.map((each) => [each]))
        .map((person) =>
            byLabel(person)
                .map((same) => `${same[0].label}×${same.length}`)
                .sort()
                .join()
        )
        .sort();

function inEveryOrder(faces: LabelledFace[], expected: string[]): void {
    const orders = fc.shuffledSubarray(faces, { minLength: faces.length });
    fc.assert(
        fc.property(orders, (order) => void expect(outcome(order)).toEqual(expected)),
        { seed: 6, numRuns: 60 }
    );
}

const anna = (details?: Partial<LabelledFace>): LabelledFace => face('anna', [0.85], details);

test('a person needs three clear faces in three photos', () => {
    expect(outcome(times(2, anna))).toEqual([]);
    expect(outcome([anna(), anna(), anna()])).toEqual(['anna×3']);
    expect(outcome([anna(), anna(), anna({ clarity: 0 })])).toEqual([]);
    expect(peopleIn([times(3, () => anna({ assetId: 'poster' }))])).toEqual([]);
});

test('a face joins below a distance of 0.5, whenever it arrives', () => {
    const near = face('anna', [0.51 / 0.85], { clarity: 0 });
    const far = face('stranger', [0.49 / 0.85], { clarity: 0 });
    inEveryOrder([near, far, anna(), anna(), anna()], ['anna×4']);
});

test('someone who resembles two people does not chain them', () => {
    const between = face('anna', [0.65, 0.62], { clarity: 0 });
    const faces = [between, ...times(4, () => anna()), ...times(4, () => face('ben', [0, 0.85]))];
    inEveryOrder(faces, ['anna×5', 'ben×4']);
});

test("a relative's faces go to their own person once there is one", () => {
    const sister = (likeness: number) => face('sister', [likeness / 0.85, 0.68]);
    const faces = [
        ...times(10, () => anna()),
        sister(0.6),
        sister(0.52),
        ...times(3, () => sister(0.4)),
    ];
    expect(outcome(faces)).toEqual(['anna×10', 'sister×5']);
});

test('twins who are pictured together stay two people', () => {
    const photos = ['a', 'b', 'c', 'd'].map((assetId) => [
        face('anna', [0.78, 0.4], { assetId }),
        face('twin', [0.78, 0, 0.4], { assetId }),
    ]);
    expect(peopleIn(photos).map((person) => byLabel(person).map(({ length }) => length))).toEqual([
        [4],
        [4],
    ]);
});

test('two groups of one person become one as the photos between them arrive', () => {
    const turned = (angle: number) =>
        face('anna', [0.95 * Math.cos(angle), 0.95 * Math.sin(angle)]);
    const ends = [...times(3, () => turned(0)), ...times(3, () => turned(1.1))];
    expect(outcome(ends)).toEqual(['anna×3', 'anna×3']);
    expect(outcome([...ends, ...times(6, () => turned(0.5))])).toEqual(['anna×12']);
});
