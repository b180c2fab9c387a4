import { InstancedBufferAttribute, InstancedBufferGeometry, type BufferGeometry } from 'three';

/** Repeats `shape`. Each entry of `attributes` lists one tuple of values per instance. */
export function createInstancedGeometry(
    shape: BufferGeometry,
    attributes: Record<string, number[][]>,
): InstancedBufferGeometry {
    const geometry = new InstancedBufferGeometry();
    geometry.setIndex(shape.getIndex());
    geometry.setAttribute('position', shape.getAttribute('position'));
    geometry.setAttribute('normal', shape.getAttribute('normal'));
    for (const [name, tuples] of Object.entries(attributes)) {
        geometry.setAttribute(
            name,
            new InstancedBufferAttribute(new Float32Array(tuples.flat()), tuples[0].length),
        );
        geometry.instanceCount = tuples.length;
    }
    return geometry;
}
