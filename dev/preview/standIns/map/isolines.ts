import { CELL_SIZE, type Field, GRID_SIZE } from './terrainFields';

interface Vertex {
    x: number;
    y: number;
    /** True where the isoline crosses a cell edge, false for a cell corner. */
    isCrossing: boolean;
}

/** Clockwise from the top left. */
const CORNERS = [
    { x: 0, y: 0, offset: 0 },
    { x: 1, y: 0, offset: 1 },
    { x: 1, y: 1, offset: GRID_SIZE + 1 },
    { x: 0, y: 1, offset: GRID_SIZE },
];

/** Marching squares: the part of one cell where `field` is above `level`. */
function clipCell(field: Field, level: number, column: number, row: number): Vertex[] {
    const vertices: Vertex[] = [];
    for (let index = 0; index < CORNERS.length; index++) {
        const start = CORNERS[index];
        const end = CORNERS[(index + 1) % CORNERS.length];
        const startValue = field[row * GRID_SIZE + column + start.offset] - level;
        const endValue = field[row * GRID_SIZE + column + end.offset] - level;
        const x = (column + start.x) * CELL_SIZE;
        const y = (row + start.y) * CELL_SIZE;
        if (startValue > 0) {
            vertices.push({ x, y, isCrossing: false });
        }
        if (startValue > 0 !== endValue > 0) {
            const distance = (CELL_SIZE * startValue) / (startValue - endValue);
            vertices.push({
                x: x + (end.x - start.x) * distance,
                y: y + (end.y - start.y) * distance,
                isCrossing: true,
            });
        }
    }
    return vertices;
}

function visitCells(visitCell: (column: number, row: number) => void): void {
    for (let row = 0; row < GRID_SIZE - 1; row++) {
        for (let column = 0; column < GRID_SIZE - 1; column++) {
            visitCell(column, row);
        }
    }
}

/** Returns the area where `field` is above `level`. */
export function traceArea(field: Field, level: number): Path2D {
    const path = new Path2D();
    visitCells((column, row) => {
        clipCell(field, level, column, row).forEach(({ x, y }, index) =>
            index === 0 ? path.moveTo(x, y) : path.lineTo(x, y),
        );
    });
    return path;
}

/** Returns the isoline at `level` as one segment per cell; `isDashed` skips cells. */
export function traceIsoline(field: Field, level: number, isDashed: boolean = false): Path2D {
    const path = new Path2D();
    visitCells((column, row) => {
        if (isDashed && (column + row) % 2 === 0) {
            return;
        }
        clipCell(field, level, column, row)
            .filter((vertex) => vertex.isCrossing)
            .forEach(({ x, y }, index) =>
                index % 2 === 0 ? path.moveTo(x, y) : path.lineTo(x, y),
            );
    });
    return path;
}
