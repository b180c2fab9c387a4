import type { WebGLRenderer } from 'three';

const mockTakeSnapshot = jest.fn(async () => ({ localUri: 'file:///cache/GLView/frame.jpeg' }));
jest.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: mockTakeSnapshot } }));

function loadAdapter() {
    return jest.requireActual<typeof import('./glSurface.adapter')>('./glSurface.adapter');
}

// React Native has no `process.emitWarning`.
beforeAll(() => {
    Object.assign(process, { emitWarning: undefined });
});

test('the canvas loads without process.emitWarning', () => {
    expect(loadAdapter().glSurface.Canvas).toEqual(expect.any(Function));
});

test('captureFrame saves the context of the renderer as a JPEG', async () => {
    const context = { contextId: 4 };
    const renderer = { getContext: () => context } as unknown as WebGLRenderer;

    const uri = await loadAdapter().glSurface.captureFrame(renderer);

    expect(mockTakeSnapshot).toHaveBeenCalledWith(context, { format: 'jpeg', compress: 0.95 });
    expect(uri).toBe('file:///cache/GLView/frame.jpeg');
});
