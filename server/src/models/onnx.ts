import type { InferenceSession } from 'onnxruntime-node';

/** Every model is loaded through this. `run` blocks its thread, so use it in a child process. */
export async function loadOnnx(): Promise<typeof import('onnxruntime-node')> {
    // The runtime reports to Microsoft unless this is set before it loads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    return import('onnxruntime-node');
}

/** One thread by default: several single-threaded processes get the most out of each core. */
export async function openSession(
    path: string,
    options: InferenceSession.SessionOptions = {}
): Promise<InferenceSession> {
    const { InferenceSession } = await loadOnnx();
    return InferenceSession.create(path, {
        intraOpNumThreads: 1,
        interOpNumThreads: 1,
        logSeverityLevel: 3,
        ...options,
    });
}
