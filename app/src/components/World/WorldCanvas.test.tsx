import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { setConsoleFunction } from 'three';

import { createExpoGlContext } from '../../../../dev/testing/createExpoGlContext';
import { buildWorldState } from '../../../../dev/testing/worldScenes';
import type { GlSurface } from '../../ports/GlSurface';
import { WorldCanvas } from './WorldCanvas';

jest.mock('expo-gl', () => ({ GLView: () => null }));
jest.mock('./useCanvasActivity', () => ({
    useCanvasActivity: () => ({ isMounted: true, isDrawing: true }),
}));

const SIZE = { width: 390, height: 844 };

/** Renders the phone's canvas with three.js, up to its request for a GL context. */
function renderCanvas() {
    const { glSurface } = jest.requireActual<{ glSurface: GlSurface }>(
        '../../adapters/glSurface.adapter',
    );
    const onError = jest.fn();
    render(
        <WorldCanvas
            ref={null}
            surface={glSurface}
            state={buildWorldState(1, [])}
            viewport={{ ...SIZE, frameTop: 130, frameBottom: 644 }}
            onLandmarkPress={jest.fn()}
            onError={onError}
        />,
    );
    const canvasView = screen
        .UNSAFE_getByType(glSurface.Canvas)
        .find(({ props }) => props.onLayout);
    fireEvent(canvasView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...SIZE } } });
    return { onError };
}

async function provideContext(context: object) {
    await act(async () => screen.UNSAFE_getByType(GLView).props.onContextCreate(context));
}

// three.js warns about each renderer that @react-three/fiber creates or disposes.
beforeAll(() => setConsoleFunction(() => {}));

test('the first frame is presented', async () => {
    const context = createExpoGlContext();
    renderCanvas();

    await provideContext(context);

    expect(await screen.findByTestId('world-scene')).toBeOnTheScreen();
    expect(context.endFrameEXP).toHaveBeenCalled();
});

test('a context that replaces the first one is drawn to', async () => {
    const secondContext = createExpoGlContext();
    renderCanvas();
    await provideContext(createExpoGlContext());
    await screen.findByTestId('world-scene');

    await provideContext(secondContext);

    await waitFor(() => expect(secondContext.endFrameEXP).toHaveBeenCalled());
});

test('a shader that the driver rejects is reported as an error', async () => {
    const { onError } = renderCanvas();

    await provideContext(createExpoGlContext({ canLinkPrograms: false }));

    await waitFor(() => expect(onError).toHaveBeenCalled());
});
