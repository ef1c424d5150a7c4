import { join } from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';
import sharp from 'sharp';
import { loadOnnx, openSession } from '../onnx';
import { ALIGNED_SIZE, alignFace, mirrored } from './align';
import { type Detection, detectFaces } from './detect';
import { unitLength } from './embedding';
import type { Box, Point, RgbImage } from './geometry';

/** The gap between the eyes over the face's width: about 0.46 from the front, and 0 in profile. */
const [LEAST_EYE_GAP, FRONTAL_EYE_GAP] = [0.35, 0.46];
const [LEAST_CLEAR_PIXELS, FULL_PIXELS] = [32, 200];

export interface FaceModels {
    detector: InferenceSession;
    embedder: InferenceSession;
}

export interface FoundFace {
    /** In shares of the picture, and within it. */
    box: Box;
    clarity: number;
    vector: Float32Array;
}

export async function openFaceModels(folder: string): Promise<FaceModels> {
    // Lets quantised editions unpack their weights once, and changes nothing for the others.
    const options = { extra: { session: { disable_quant_qdq: '1' } } };
    return {
        detector: await openSession(join(folder, 'detector.onnx'), options),
        embedder: await openSession(join(folder, 'embedder.onnx'), options),
    };
}

/** Averaged with its mirror image, which brings photos of one person closer together. */
async function embed(embedder: InferenceSession, planes: Float32Array): Promise<Float32Array> {
    const { Tensor } = await loadOnnx();
    const run = async (view: Float32Array): Promise<Float32Array> => {
        const data = new Tensor('float32', view, [1, 3, ALIGNED_SIZE, ALIGNED_SIZE]);
        return (await embedder.run({ data })).fc1?.data as Float32Array;
    };
    const [plain, flipped] = [await run(planes), await run(mirrored(planes))];
    return unitLength(plain.map((value, at) => value + (flipped[at] as number)));
}

/** Zero for tiny and turned faces, whose vectors resemble each other more than their owners. */
function clarityOf({ box, landmarks, score }: Detection): number {
    const [left, right] = landmarks as [Point, Point];
    const eyeGap = Math.hypot(left[0] - right[0], left[1] - right[1]) / box.width;
    if (eyeGap < LEAST_EYE_GAP || box.width < LEAST_CLEAR_PIXELS) return 0;
    const sharpness = Math.sqrt(Math.min(1, box.width / FULL_PIXELS));
    return score * sharpness * Math.min(1, eyeGap / FRONTAL_EYE_GAP);
}

function asShares(box: Box, { width, height }: RgbImage): Box {
    const [x, y] = [Math.max(0, box.x / width), Math.max(0, box.y / height)];
    return {
        x,
        y,
        width: Math.min(1, (box.x + box.width) / width) - x,
        height: Math.min(1, (box.y + box.height) / height) - y,
    };
}

/** The faces in an upright picture. */
export async function findFaces(models: FaceModels, picture: Uint8Array): Promise<FoundFace[]> {
    const { data, info } = await sharp(picture, { ignoreIcc: true })
        .flatten()
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    const image = { data, width: info.width, height: info.height };
    const faces: FoundFace[] = [];
    for (const detection of await detectFaces(models.detector, image)) {
        faces.push({
            box: asShares(detection.box, image),
            clarity: clarityOf(detection),
            vector: await embed(models.embedder, alignFace(image, detection.landmarks)),
        });
    }
    return faces;
}
