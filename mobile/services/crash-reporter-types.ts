export interface CrashReporter {
    isAvailable: boolean;
    isOn(): boolean;
    setOn(isOn: boolean): Promise<void>;
    record(error: unknown): void;
}

/** For browsers, tests, and builds without Firebase. */
export const noReporter: CrashReporter = {
    isAvailable: false,
    isOn: () => false,
    setOn: async () => {},
    record: () => {},
};
