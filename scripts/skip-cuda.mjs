// On Linux x64 onnxruntime-node's installer downloads CUDA libraries, which Gallery never loads,
// and fails where it cannot. It fetches only files that are absent, so empty ones stop it.
import { appendFileSync, existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const folder = createRequire(import.meta.url)
    .resolve.paths('onnxruntime-node')
    .map((modules) => join(modules, 'onnxruntime-node/bin/napi-v6/linux/x64'))
    .find(existsSync);

if (folder && !process.env.ONNXRUNTIME_NODE_INSTALL) {
    for (const provider of ['cuda', 'shared', 'tensorrt']) {
        appendFileSync(join(folder, `libonnxruntime_providers_${provider}.so`), '');
    }
}
