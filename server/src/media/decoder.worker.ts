import sharp from 'sharp';

sharp.concurrency(1);
sharp.cache(false);

export async function drawStill(path: string) {
    const source = sharp(path, { failOn: 'none', autoOrient: true });
    const { autoOrient } = await source.metadata();
    const preview = await source
        .resize(1440, 1440, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: '#fff' })
        .jpeg()
        .toBuffer();
    const thumbnail = await sharp(preview)
        .resize(320, 320, { fit: 'outside', withoutEnlargement: true })
        .webp({ effort: 2 })
        .toBuffer();
    const mean = await sharp(thumbnail).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
    return { ...autoOrient, preview, thumbnail, color: mean.readUIntBE(0, 3) };
}
