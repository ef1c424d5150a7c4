import type { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { loadOnnx } from '../onnx';
import { type Box, overlap, type Point, type RgbImage } from './geometry';

const SIZE = 640;
const STRIDES = [8, 16, 32];
const LEAST_SCORE = 0.85;
const LEAST_PIXELS = 24;
const MOST_OVERLAP = 0.3;

/** In the pixels of the image that was searched. */
export interface Detection {
    box: Box;
    landmarks: Point[];
    score: number;
}

/** Planes of blue, green and red, padded with black to the right and below. */
async function toInput({ data, width, height }: RgbImage, scale: number): Promise<Tensor> {
    const across = Math.max(1, Math.round(width * scale));
    const down = Math.max(1, Math.round(height * scale));
    const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
        .resize(across, down, { fit: 'fill', kernel: 'linear' })
        .raw()
        .toBuffer();
    const planes = new Float32Array(3 * SIZE * SIZE);
    for (let plane = 0; plane < 3; plane++) {
        for (let y = 0; y < down; y++) {
            const row = (plane * SIZE + y) * SIZE;
            for (let x = 0; x < across; x++) {
                planes[row + x] = pixels[(y * across + x) * 3 + 2 - plane] as number;
            }
        }
    }
    const { Tensor } = await loadOnnx();
    return new Tensor('float32', planes, [1, 3, SIZE, SIZE]);
}

function* decode(outputs: InferenceSession.ReturnType, stride: number, scale: number) {
    const reader = (name: string) => {
        const values = outputs[`${name}_${stride}`]?.data as Float32Array;
        return (index: number): number => values[index] as number;
    };
    const [cls, obj, bbox, kps] = [reader('cls'), reader('obj'), reader('bbox'), reader('kps')];
    const columns = SIZE / stride;
    const step = stride / scale;
    for (let cell = 0; cell < columns ** 2; cell++) {
        const score = Math.sqrt(cls(cell) * obj(cell));
        if (!(score >= LEAST_SCORE)) continue;
        const pointAt = (offsets: typeof kps, index: number): Point => [
            ((cell % columns) + offsets(index)) * step,
            (Math.floor(cell / columns) + offsets(index + 1)) * step,
        ];
        const [x, y] = pointAt(bbox, cell * 4);
        const width = Math.exp(bbox(cell * 4 + 2)) * step;
        const height = Math.exp(bbox(cell * 4 + 3)) * step;
        yield {
            score,
            box: { x: x - width / 2, y: y - height / 2, width, height },
            landmarks: [0, 2, 4, 6, 8].map((at) => pointAt(kps, cell * 10 + at)),
        };
    }
}

/** Runs YuNet. The surest face comes first. */
export async function detectFaces(
    session: InferenceSession,
    image: RgbImage
): Promise<Detection[]> {
    const scale = Math.min(1, SIZE / Math.max(image.width, image.height));
    const outputs = await session.run({ input: await toInput(image, scale) });
    const candidates = STRIDES.flatMap((stride) => [...decode(outputs, stride, scale)]);
    const kept: Detection[] = [];
    for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
        if (kept.every(({ box }) => overlap(box, candidate.box) <= MOST_OVERLAP)) {
            kept.push(candidate);
        }
    }
    return kept.filter(({ box }) => Math.min(box.width, box.height) >= LEAST_PIXELS);
}
