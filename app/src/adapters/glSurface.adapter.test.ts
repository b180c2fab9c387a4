import { Platform } from 'react-native';
import type { WebGLRenderer, WebGLRenderTarget } from 'three';

const mockTakeSnapshot = jest.fn();
jest.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: mockTakeSnapshot } }));

const TARGET = { width: 400, height: 500 } as WebGLRenderTarget;

function loadSurface() {
    return jest.requireActual<typeof import('./glSurface.adapter')>('./glSurface.adapter')
        .glSurface;
}

function createRenderer() {
    const gl = {
        createFramebuffer: () => ({ id: 7 }),
        createRenderbuffer: () => ({ id: 8 }),
        bindFramebuffer: jest.fn(),
        bindRenderbuffer: jest.fn(),
        renderbufferStorage: jest.fn(),
        framebufferRenderbuffer: jest.fn(),
        blitFramebuffer: jest.fn(),
        deleteFramebuffer: jest.fn(),
        deleteRenderbuffer: jest.fn(),
        flushEXP: jest.fn(),
    };
    return { gl, renderer: { getContext: () => gl } as unknown as WebGLRenderer };
}

// React Native has no `process.emitWarning`.
beforeAll(() => {
    Object.assign(process, { emitWarning: undefined });
});

beforeEach(() => {
    mockTakeSnapshot.mockReset().mockResolvedValue({ localUri: 'file:///cache/GLView/1.jpeg' });
});

test('the canvas loads without process.emitWarning', () => {
    expect(loadSurface().Canvas).toEqual(expect.any(Function));
});

test('waitForPreviousFrame blocks on Android only', () => {
    const { gl, renderer } = createRenderer();

    loadSurface().waitForPreviousFrame(renderer);

    expect(gl.flushEXP).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

describe('captureRenderTarget', () => {
    test('saves a copy of the target as a JPEG', async () => {
        const { gl, renderer } = createRenderer();

        const uri = await loadSurface().captureRenderTarget(renderer, TARGET);

        expect(mockTakeSnapshot).toHaveBeenCalledWith(gl, {
            framebuffer: { id: 7 },
            rect: { x: 0, y: 0, width: 400, height: 500 },
            format: 'jpeg',
            compress: 0.95,
        });
        expect(uri).toBe('file:///cache/GLView/1.jpeg');
    });

    test('submits the copy before it requests the snapshot', async () => {
        const { gl, renderer } = createRenderer();

        await loadSurface().captureRenderTarget(renderer, TARGET);

        const [flushOrder] = gl.flushEXP.mock.invocationCallOrder;
        expect(gl.blitFramebuffer.mock.invocationCallOrder[0]).toBeLessThan(flushOrder);
        expect(mockTakeSnapshot.mock.invocationCallOrder[0]).toBeGreaterThan(flushOrder);
    });

    test('deletes the copy when the snapshot fails', async () => {
        const { gl, renderer } = createRenderer();
        mockTakeSnapshot.mockRejectedValue(new Error('ENOSPC'));

        await expect(loadSurface().captureRenderTarget(renderer, TARGET)).rejects.toThrow('ENOSPC');

        expect(gl.deleteFramebuffer).toHaveBeenCalledWith({ id: 7 });
        expect(gl.deleteRenderbuffer).toHaveBeenCalledWith({ id: 8 });
    });
});
