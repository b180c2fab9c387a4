// The CommonJS entry of three, which @react-three/fiber loads on a phone, calls
// `process.emitWarning` when it is evaluated. React Native does not define that function.
process.emitWarning ??= (): void => {};

// `WebGLRenderer` constructs a `FinalizationRegistry`, which Hermes lacks. Its callbacks only remove
// the records of objects that are collected without `dispose`, so they need never run.
globalThis.FinalizationRegistry ??= class {
    readonly [Symbol.toStringTag] = 'FinalizationRegistry' as const;

    register(): void {}

    unregister(): boolean {
        return false;
    }
};

export {};
