import fs from 'fs';
import sharp from 'sharp';

sharp.concurrency(1);
sharp.cache(false);
const F = '/work/shared/media/formats/';
const time = async (n, f) => {
    await f();
    const t = process.cpuUsage();
    let r;
    for (let i = 0; i < 5; i++) r = await f();
    const u = process.cpuUsage(t);
    console.log(n, ((u.user + u.system) / 5000).toFixed(1));
    return r;
};
for (const f of ['live/train.jpg', 'jpeg/Oppo R7 Plus.jpg']) {
    const m = await sharp(F + f).metadata();
    console.log(f, m.icc?.length);
    let r;
    for (const k of ['lanczos3', 'cubic', 'linear'])
        for (const s of [1440, 1344])
            r = await time(k + s, () =>
                sharp(F + f, { ignoreIcc: true, failOn: 'none' })
                    .resize(s, s, { fit: 'inside', kernel: k })
                    .raw()
                    .toBuffer({ resolveWithObject: true })
            );
    const raw = () => sharp(r.data, { raw: r.info });
    await time('jpeg', () => raw().jpeg().toBuffer());
    const j = await time('jpeg noopt', () => raw().jpeg({ optimiseCoding: false }).toBuffer());
    const t = await time('t raw', () =>
        raw().resize(320, 320, { fit: 'outside' }).raw().toBuffer({ resolveWithObject: true })
    );
    await time('t from jpeg', () =>
        sharp(j).resize(320, 320, { fit: 'outside' }).raw().toBuffer({ resolveWithObject: true })
    );
    for (const effort of [0, 1, 2])
        console.log(
            (
                await time('webp' + effort, () =>
                    sharp(t.data, { raw: t.info }).webp({ effort, quality: 72 }).toBuffer()
                )
            ).length
        );
    console.log(
        (await time('tjpeg', () => sharp(t.data, { raw: t.info }).jpeg({ quality: 76 }).toBuffer()))
            .length
    );
    const p3 = await raw().withIccProfile('p3').jpeg().toBuffer();
    await time('t from p3 jpeg', () =>
        sharp(p3).resize(320, 320, { fit: 'outside' }).raw().toBuffer()
    );
    await time('full from p3 jpeg', () => sharp(p3).raw().toBuffer());
}
