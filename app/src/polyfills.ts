// The CommonJS entry of three, which @react-three/fiber loads on a phone, calls
// `process.emitWarning` when it is evaluated. React Native does not define that function.
process.emitWarning ??= (): void => {};

export {};
