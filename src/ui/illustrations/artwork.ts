// Plain data without React imports, so that scripts can write the same drawings as SVG markup.

export type IllustrationSubject = 'cheese' | 'charcuterie';
export type IllustrationVariant = 'prep' | 'aging' | 'ready' | 'finished';

/** The attributes of one SVG path. Every stroke has round caps and joins. */
export interface ArtworkPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Artwork {
  transform?: string;
  paths: ArtworkPath[];
}

/** The width and height of the view box. */
export const ARTWORK_SIZE = 64;

const INK = '#231A14';
const CURD = '#FFFBEE';
const CURD_MARK = '#D9C391';
const PASTE = '#FFF3C9';
const RIND = '#F0A92A';
const RIND_TOP = '#FFE08A';
const RIND_MARK = '#B9761A';
const MOULD = '#A9C6EE';
const MOULD_HOLE = '#2F5D9B';
const BOARD = '#D9A066';
const BOARD_EDGE = '#A86C38';
const FRESH_MEAT = '#EE9C8C';
const CASING = '#B5603F';
const CURED_MEAT = '#D9705F';
const FAT = '#FFF3DE';

function createShape(d: string, fill: string): ArtworkPath {
  return { d, fill, stroke: INK, strokeWidth: 2.4 };
}

function createLine(d: string, stroke: string, strokeWidth: number): ArtworkPath {
  return { d, fill: 'none', stroke, strokeWidth };
}

function getEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Joins the circles into one path, which keeps the node count of a list row low. */
function createDots(fill: string, dots: [x: number, y: number, radius: number][]): ArtworkPath {
  return { d: dots.map(([x, y, radius]) => getEllipsePath(x, y, radius)).join(''), fill };
}

const board = [
  createShape('M3 44v4a29 10 0 0 0 58 0v-4z', BOARD_EDGE),
  createShape(getEllipsePath(32, 44, 29, 10), BOARD),
];

export const artworks: Record<IllustrationSubject, Record<IllustrationVariant, Artwork>> = {
  cheese: {
    prep: {
      paths: [
        createShape('M8 27l2 17a22 10 0 0 0 44 0l2-17a24 10 0 0 0-48 0z', MOULD),
        createShape('M12 17v9a20 8 0 0 0 40 0v-9z', PASTE),
        createShape(getEllipsePath(32, 17, 20, 8), CURD),
        createLine('M21 17l3-1M29 13.5h3M30 20l3 .5M37 16.5l2-1.5M42 19l2-1', CURD_MARK, 1.8),
        createDots(MOULD_HOLE, [
          [14.5, 37, 1.5],
          [22.5, 40, 1.5],
          [32, 41, 1.5],
          [41.5, 40, 1.5],
          [49.5, 37, 1.5],
          [18, 45, 1.5],
          [27, 47.5, 1.5],
          [37, 47.5, 1.5],
          [46, 45, 1.5],
        ]),
        { ...createShape('M56 51c-5 6-3 9 0 9s5-3 0-9z', CURD), strokeWidth: 1.8 },
      ],
    },
    aging: {
      paths: [
        createShape('M6 25v16a26 12 0 0 0 52 0V25z', RIND),
        createShape(getEllipsePath(32, 25, 26, 12), RIND_TOP),
        createLine(
          'M19 23l13 8M26 19.5l16 10M35 18.5l12 7.5M45 23l-13 8M38 19.5l-16 10M29 18.5l-12 7.5',
          RIND,
          1.8,
        ),
        createLine('M12 38v4M19 41v5M27.5 43v4M36.5 43v5M45 41v4M52 38v4', RIND_MARK, 1.8),
      ],
    },
    ready: {
      paths: [
        createShape('M6 25v16a26 12 0 0 0 19 11.56V25zM52 25v23.67A26 12 0 0 0 58 41V25z', RIND),
        createShape('M32 25l-7 11.56v16L32 41zM32 25l20 7.67v16L32 41z', PASTE),
        createShape('M32 25l-7 11.56A26 12 0 1 1 52 32.67z', RIND_TOP),
        createDots(RIND, [
          [39, 35, 2.4],
          [46.5, 40.5, 2],
          [46, 35, 1.1],
          [28.5, 39.5, 1.2],
        ]),
        createLine('M12 38v4M18.5 41v4', RIND_MARK, 1.8),
      ],
    },
    finished: {
      paths: [
        ...board,
        createShape('M11 30l42-5v17l-42 5z', PASTE),
        createShape('M11 30l27-19c7 1 13 7 15 14z', RIND_TOP),
        createShape('M38 11c7 1 13 7 15 14v17l-5 .6v-17C47 20 41 15 34 13.8z', RIND),
        createDots(RIND, [
          [20, 37.5, 2.8],
          [31, 33.5, 1.8],
          [39, 37.5, 3],
          [29, 40.5, 1.3],
        ]),
      ],
    },
  },
  charcuterie: {
    prep: {
      paths: [
        createShape('M6 33v9c0 8 11 13 25 13 15 0 27-6 27-15v-9z', CURED_MEAT),
        createShape(
          'M6 33c0-8 9-11 17-12 6-1 9-4 17-3 10 1 18 6 18 13 0 9-12 15-27 15C17 46 6 41 6 33z',
          FRESH_MEAT,
        ),
        createLine('M15 34q6-6 13-3t10-6M30 39q9 0 12-5t8-3', FAT, 2.2),
        {
          ...createShape('M19 9l3 3-3 3-3-3zM31 5l3 3-3 3-3-3zM44 7l3 3-3 3-3-3z', '#FFFFFF'),
          strokeWidth: 1.6,
        },
        createDots('#FFFFFF', [
          [22, 26, 1.3],
          [31, 25, 1.2],
          [45, 25, 1.4],
          [22, 38, 1.4],
          [35, 34.5, 1.1],
          [47, 37, 1.2],
        ]),
      ],
    },
    aging: {
      transform: 'rotate(14 32 32)',
      paths: [
        createLine('M32 12c-6-5-3-9 0-9s6 4 0 9', INK, 2.4),
        createShape('M19 25a13 13 0 0 1 26 0v21a13 13 0 0 1-26 0z', CASING),
        createLine('M21 24q11 5 22 0M21 35q11 5 22 0M21 46q11 5 22 0M32 14.2v42.6', FAT, 1.9),
      ],
    },
    ready: {
      transform: 'rotate(12 32 32)',
      paths: [
        createShape('M43 16H22a16 16 0 0 0 0 32h21z', CASING),
        createLine('M20 18.5q-7 13.5 0 27M30 18.2q-8 13.8 0 27.6M8.2 32H30', FAT, 1.9),
        createShape(getEllipsePath(44, 32, 14, 16), CURED_MEAT),
        createLine(
          'M43 21q-2 6 2 10t1 12M45 31q4-1 7-5M44 30q-5 0-8 3M47 37l5 1M39.5 38.5l1.5 2M37.5 25.5l.5-1',
          FAT,
          1.9,
        ),
      ],
    },
    finished: {
      paths: [
        ...board,
        createShape(getEllipsePath(44, 30, 12, 14), CURED_MEAT),
        createShape(getEllipsePath(34, 31, 12, 14), CURED_MEAT),
        createShape(getEllipsePath(22, 33, 12, 14), CURED_MEAT),
        createDots(FAT, [
          [19, 26, 2],
          [26, 29, 1.6],
          [16, 34, 1.6],
          [22.5, 34.5, 1.3],
          [27, 38, 2],
          [20, 41, 1.6],
          [36, 23, 1.6],
          [40, 30, 2],
          [38, 38, 1.5],
          [50, 26, 1.5],
          [50.5, 34, 1.6],
        ]),
      ],
    },
  },
};
