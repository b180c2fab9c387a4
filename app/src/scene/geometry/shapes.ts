import { IcosahedronGeometry, MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { RandomGenerator } from '../../domain/random';
import type { PaintName } from '../appearance/paints';
import { FULL_TURN, createList, getCirclePoint, getJitter } from './math';
import type { Profile, Shape } from './primitives';

/** A face lists indexes into `points`. `facePaints` overrides the primitive's paint by face. */
interface Polyhedron {
    points: Vector3Tuple[];
    faces: number[][];
    facePaints?: (PaintName | undefined)[];
}

const DEFAULT_SIDE_COUNT = 6;
const ROOF_THICKNESS = 0.045;

function createBox([width, height, depth]: Vector3Tuple): Polyhedron {
    const [x, z] = [width / 2, depth / 2];
    const createRing = (y: number): Vector3Tuple[] => [
        [-x, y, z],
        [x, y, z],
        [x, y, -z],
        [-x, y, -z],
    ];
    return connectRings([createRing(0), createRing(height)]);
}

function createGable([width, height, depth]: Vector3Tuple): Polyhedron {
    const createRing = (z: number): Vector3Tuple[] => [
        [-width / 2, 0, z],
        [width / 2, 0, z],
        [0, height, z],
    ];
    const gable = connectRings([createRing(-depth / 2), createRing(depth / 2)]);
    return { ...gable, faces: [...gable.faces, [2, 1, 0]] };
}

function createRoof([width, height, depth]: Vector3Tuple): Polyhedron {
    const z = depth / 2;
    const createRing = (x: number, y: number): Vector3Tuple[] => [
        [x, y, z],
        [x, y, -z],
        [x, y + ROOF_THICKNESS, -z],
        [x, y + ROOF_THICKNESS, z],
    ];
    const roof = connectRings([
        createRing(-width / 2, 0),
        createRing(0, height),
        createRing(width / 2, 0),
    ]);
    return { ...roof, faces: [...roof.faces, [3, 2, 1, 0]] };
}

/** Joins consecutive rings with one face per side and caps the last. A one-point ring is a tip. */
function connectRings(rings: Vector3Tuple[][]): Polyhedron {
    const faces: number[][] = [];
    let start = 0;
    for (let ringIndex = 0; ringIndex < rings.length - 1; ringIndex += 1) {
        const count = rings[ringIndex].length;
        const nextCount = rings[ringIndex + 1].length;
        const nextStart = start + count;
        for (let side = 0; side < Math.max(count, nextCount); side += 1) {
            const lower = count === 1 ? [start] : [start + side, start + ((side + 1) % count)];
            const upper =
                nextCount === 1
                    ? [nextStart]
                    : [nextStart + ((side + 1) % nextCount), nextStart + side];
            faces.push(lower.concat(upper));
        }
        start = nextStart;
    }
    faces.push(rings[rings.length - 1].map((_, side) => start + side));
    return { points: rings.flat(), faces };
}

/** One flat side faces +z. */
function createLathe(profile: Profile, sideCount = DEFAULT_SIDE_COUNT): Polyhedron {
    return connectRings(
        profile.map(([radius, y]) =>
            createList(radius === 0 ? 1 : sideCount, (side) =>
                getCirclePoint(((side - 0.5) / sideCount) * FULL_TURN, radius, y),
            ),
        ),
    );
}

function createStripedLathe({
    profile,
    sides = DEFAULT_SIDE_COUNT,
    stripePaint,
    bandPaint,
}: Extract<Shape, { shape: 'lathe' }>): Polyhedron {
    const lathe = createLathe(profile, sides);
    const facePaints = lathe.faces.map((_, faceIndex) => {
        const isStripe = (faceIndex % sides) % 2 === 1;
        const isBand = Math.floor(faceIndex / sides) % 2 === 1;
        return (isStripe ? stripePaint : undefined) ?? (isBand ? bandPaint : undefined);
    });
    return { ...lathe, facePaints };
}

function createTube(
    path: Vector3Tuple[],
    radius: number,
    endRadius: number,
    sideCount: number,
): Polyhedron {
    const centers = path.map((point) => new Vector3(...point));
    // Carrying the normal from ring to ring keeps the tube from twisting. It starts off every axis.
    const normal = new Vector3(0.02, 0.01, 1);
    const rings = centers.map((center, index) => {
        const tangent = new Vector3()
            .subVectors(centers[index + 1] ?? center, centers[index - 1] ?? center)
            .normalize();
        normal
            .projectOnPlane(tangent)
            .setLength(MathUtils.lerp(radius, endRadius, index / (path.length - 1)));
        return createList(sideCount, (side) =>
            normal
                .clone()
                .applyAxisAngle(tangent, ((side + 0.5) / sideCount) * FULL_TURN)
                .add(center)
                .toArray(),
        );
    });
    return connectRings(rings);
}

function createUnitSphere(detail: number): Polyhedron {
    const positions = new IcosahedronGeometry(1, detail).getAttribute('position');
    const points: Vector3[] = [];
    const indexes = createList(positions.count, (vertexIndex) => {
        const point = new Vector3().fromBufferAttribute(positions, vertexIndex);
        const index = points.findIndex((other) => other.distanceToSquared(point) < 1e-6);
        return index >= 0 ? index : points.push(point) - 1;
    });
    return {
        points: points.map((point) => point.toArray()),
        faces: createList(indexes.length / 3, (face) => indexes.slice(face * 3, face * 3 + 3)),
    };
}

const ICOSAHEDRON = createUnitSphere(0);
const ICOSPHERE = createUnitSphere(1);

function createSphere(
    { radius, roughness = 0, isRound }: Extract<Shape, { shape: 'sphere' }>,
    random: RandomGenerator,
): Polyhedron {
    const { points, faces } = isRound ? ICOSPHERE : ICOSAHEDRON;
    return {
        faces,
        points: points.map((point) => {
            const length = radius * (1 + getJitter(random, roughness));
            return [point[0] * length, point[1] * length, point[2] * length];
        }),
    };
}

function createArch(width: number, height: number): Polyhedron {
    const radius = width / 2;
    const curve = createList(4, (step): Vector3Tuple => {
        const angle = (step / 3) * Math.PI;
        return [Math.cos(angle) * radius, height - radius + Math.sin(angle) * radius, 0];
    });
    const points: Vector3Tuple[] = [[-radius, 0, 0], [radius, 0, 0], ...curve];
    return { points, faces: [points.map((_, index) => index)] };
}

export function createPolyhedron(shape: Shape, random: RandomGenerator): Polyhedron {
    switch (shape.shape) {
        case 'box':
            return createBox(shape.size);
        case 'gable':
            return createGable(shape.size);
        case 'roof':
            return createRoof(shape.size);
        case 'cone':
            return createLathe(
                [
                    [shape.radius, 0],
                    [0, shape.height],
                ],
                shape.sides,
            );
        case 'cylinder':
            return createLathe(
                [
                    [shape.radius, 0],
                    [shape.topRadius ?? shape.radius, shape.height],
                ],
                shape.sides,
            );
        case 'lathe':
            return createStripedLathe(shape);
        case 'crystal':
            return createLathe(
                [
                    [shape.radius * 0.6, 0],
                    [shape.radius, shape.height * 0.7],
                    [0, shape.height],
                ],
                5,
            );
        case 'octahedron':
            return createLathe(
                [
                    [0, -shape.radius],
                    [shape.radius, 0],
                    [0, shape.radius],
                ],
                4,
            );
        case 'sphere':
            return createSphere(shape, random);
        case 'beam':
            return createTube([shape.from, shape.to], shape.radius, shape.radius, 3);
        case 'tube':
            return createTube(
                shape.path,
                shape.radius,
                shape.endRadius ?? shape.radius,
                shape.sides ?? DEFAULT_SIDE_COUNT,
            );
        case 'panel': {
            const front = shape.outline.map((_, index) => index);
            return {
                points: shape.outline.map(([x, y]) => [x, y, 0]),
                faces: [front, front.toReversed()],
            };
        }
        case 'arch':
            return createArch(shape.width, shape.height);
    }
}
