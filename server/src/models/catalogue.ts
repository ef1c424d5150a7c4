import { Problem } from '../platform/problem';

export interface HubFile {
    /** Within the model's folder. */
    path: string;
    repository: string;
    revision: string;
    /** Within the repository, where that differs from `path`. */
    hubPath?: string;
    bytes: number;
    sha256: string;
}

export interface Model {
    /** Also the name of its folder. */
    name: string;
    files: HubFile[];
    /** Files that ship in `server/data/models/<name>`. */
    bundled?: string[];
}

/** When a photo counts as a match, in deviations above its scores for everyday words. */
export interface CutOff {
    /** The best photo must pass `gateBase + gateGrowth · ln(photos searched)`, at most `gateCap`. */
    gateBase: number;
    gateGrowth: number;
    gateCap: number;
    /** The others need this share of the best three's score, and the lesser of `floor` and the gate. */
    shareOfBest: number;
    floor: number;
    /** Scales all these limits for a description, of which few photos show every part. */
    leniency: number;
    /** Over this, a photo shows a thing at all: the people of "without people", the snow of "dog in snow". */
    presence: number;
}

export interface SearchModel extends Model {
    endId: number;
    padId: number;
    cutOff: CutOff;
}

/** Chosen with `small`, by `npm run bench -- relevance`. Unchecked for the other models. */
const CUT_OFF: CutOff = {
    gateBase: 1.7,
    gateGrowth: 0.32,
    gateCap: 3.7,
    shareOfBest: 0.7,
    floor: 2.7,
    leniency: 0.8,
    presence: 1.2,
};

type FileRow = [path: string, bytes: number, sha256: string, hubPath?: string];

const from = (repository: string, revision: string, ...rows: FileRow[]): HubFile[] =>
    rows.map(([path, bytes, sha256, hubPath]) => ({
        path,
        repository,
        revision,
        hubPath,
        bytes,
        sha256,
    }));

export const CLIP: SearchModel = {
    name: 'clip',
    files: from(
        'immich-app/ViT-B-32__laion2b-s34b-b79k',
        '19a057a0fb927cf239541300e74237cd56c7ffe2',
        [
            'visual/model.onnx',
            351613724,
            'b9ce24b91a8c62ef8d40ea786051709c93140104cbf2b6b4a2cc270df3838f9c',
        ],
        [
            'textual/model.onnx',
            254193396,
            '48c25be37b352398f2533c9426dab6f9340535e14e46f884cc894236a5060722',
        ],
        [
            'textual/tokenizer.json',
            3642073,
            '6d9109cc838977f3ca94a379eec36aecc7c807e1785cd729660ca2fc0171fb35',
        ]
    ),
    endId: 49407,
    padId: 0,
    cutOff: CUT_OFF,
};

const CLIP_MULTILINGUAL: SearchModel = {
    name: 'clip-multilingual',
    files: from(
        'immich-app/XLM-Roberta-Base-ViT-B-32__laion5b_s13b_b90k',
        '111f6ddca817bb6cd8343c3e3dc5ce39d9ba54b0',
        [
            'visual/model.onnx',
            351613724,
            '07a431b489757821d9e7460d5e98ecc03aa682f47ffb364b99879e1d6613a54b',
        ],
        [
            'textual/model.onnx',
            1113269728,
            'ca4a815f14666700479ced66ee21cf7ab8878715ba71d144f18bc9571ef152cd',
        ],
        [
            'textual/tokenizer.json',
            17082734,
            '3a56def25aa40facc030ea8b0b87f3688e4b3c39eb8b45d5702b3a1300fe2a20',
        ]
    ),
    endId: 2,
    padId: 1,
    cutOff: CUT_OFF,
};

export const SMALL: SearchModel = {
    name: 'small',
    bundled: ['visual/model.onnx', 'textual/model.onnx'],
    files: [
        ...from('facebook/dinov2-small', 'ed25f3a31f01632728cabb09d1542f84ab7b0056', [
            'visual/model.safetensors',
            88249960,
            'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
            'model.safetensors',
        ]),
        ...from(
            'sentence-transformers/all-MiniLM-L6-v2',
            '1110a243fdf4706b3f48f1d95db1a4f5529b4d41',
            [
                'textual/model.safetensors',
                90868376,
                '53aa51172d142c89d9012cce15ae4d6cc0ca6895895114379cacb4fab128d9db',
                'model.safetensors',
            ],
            [
                'textual/tokenizer.json',
                466247,
                'be50c3628f2bf5bb5e3a7f17b1f74611b2561a3a27eeab05e5aa30f411572037',
                'tokenizer.json',
            ]
        ),
    ],
    endId: 102,
    padId: 0,
    cutOff: CUT_OFF,
};

export const SFACE: Model = {
    name: 'sface',
    files: [
        ...from('opencv/face_detection_yunet', '3cc26e7f1014a5ee5d74a42acee58bafc9d0a310', [
            'detector.onnx',
            232589,
            '8f2383e4dd3cfbb4553ea8718107fc0423210dc964f9f4280604804ed2552fa4',
            'face_detection_yunet_2023mar.onnx',
        ]),
        ...from('opencv/face_recognition_sface', '3d7082438a6e4551e840c9b2bb60b71e8da4b524', [
            'embedder.onnx',
            38696353,
            '0ba9fbfa01b5270c96627c4ef784da859931e02f04419c829e83484087c34e79',
            'face_recognition_sface_2021dec.onnx',
        ]),
    ],
};

export const SEARCH_MODELS = [CLIP, CLIP_MULTILINGUAL, SMALL];

/** The models to try in turn for a setting's value: `defaults` when it is unset, none for `off`. */
export function modelsFor<Row extends Model>(
    setting: { name: string; value: string | undefined },
    known: Row[],
    defaults: Row[]
): Row[] {
    if (setting.value === undefined) return defaults;
    if (setting.value === 'off') return [];
    const model = known.find(({ name }) => name === setting.value);
    if (model) return [model];
    const choices = known.map(({ name }) => name).join(', ');
    throw new Problem(`${setting.name} is "${setting.value}". Use one of: ${choices}, off.`);
}
