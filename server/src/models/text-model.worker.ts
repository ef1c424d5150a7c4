import type { SearchModel } from './catalogue';
import { type Encode, openTextEncoder } from './encoders';
import { isDescription } from './phrasing';
import { toUnitLength, weightedSum } from './vectors';

let encoder: Promise<Encode<string>> | undefined;

/** These models learnt from captions, so a bare word is asked as a caption too. */
export async function embedText(request: {
    folder: string;
    model: Pick<SearchModel, 'endId' | 'padId'>;
    text: string;
}): Promise<Float32Array> {
    encoder ??= openTextEncoder(request.folder, request.model);
    const encode = await encoder;
    const bare = await encode(request.text);
    if (isDescription(request.text)) return bare;
    return toUnitLength(
        weightedSum([
            [1, bare],
            [1, await encode(`a photo of ${request.text}`)],
        ])
    );
}
