/** The WebGL 2 methods that throw in expo-gl. */
const UNIMPLEMENTED_METHODS = new Set([
    'clientWaitSync',
    'compressedTexImage2D',
    'compressedTexImage3D',
    'compressedTexSubImage2D',
    'compressedTexSubImage3D',
    'deleteSync',
    'fenceSync',
    'getActiveUniformBlockParameter',
    'getBufferSubData',
    'getFramebufferAttachmentParameter',
    'getRenderbufferParameter',
    'getSyncParameter',
    'getTexParameter',
    'getUniform',
    'getVertexAttrib',
    'getVertexAttribOffset',
    'isSync',
    'renderbufferStorageMultisample',
    'waitSync',
]);

const CONSTANT_NAME = /^[A-Z]/;
const DEFAULT_LIMIT = 4096;

const PARAMETERS: Record<string, unknown> = {
    VERSION: 'OpenGL ES 3.0',
    SCISSOR_BOX: [0, 0, 0, 0],
    VIEWPORT: [0, 0, 0, 0],
};

function createMember(name: string): unknown {
    if (CONSTANT_NAME.test(name)) {
        return name;
    }
    return (): object => {
        if (UNIMPLEMENTED_METHODS.has(name)) {
            throw new Error(`expo-gl does not implement ${name}`);
        }
        return {};
    };
}

/** Returns a stub of expo-gl's context that draws nothing. Each constant's value is its name. */
export function createExpoGlContext({
    canLinkPrograms = true,
}: { canLinkPrograms?: boolean } = {}): { endFrameEXP: jest.Mock } {
    const members = {
        drawingBufferWidth: 780,
        drawingBufferHeight: 1688,
        endFrameEXP: jest.fn(),
        getExtension: (): null => null,
        getParameter: (name: string): unknown => PARAMETERS[name] ?? DEFAULT_LIMIT,
        getShaderPrecisionFormat: (): object => ({ precision: 23 }),
        getProgramInfoLog: (): string => '',
        getShaderInfoLog: (): string => '',
        getProgramParameter: (_program: object, name: string): unknown =>
            name === 'LINK_STATUS' ? canLinkPrograms : 0,
    };
    return new Proxy(members, {
        get: (target, name) => Reflect.get(target, name) ?? createMember(String(name)),
    });
}
