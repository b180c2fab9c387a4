/**
 * The hexagonal cells of each tier, seen from above with the rear row first. A cell is a symbol
 * and a terrace level from 0 to 9.
 *
 * F forest, L lake shore, P peaks, C cave, A sky, S snow, W beach, H heritage, M meadow,
 * ~ lake water, = river water, - water at a bridge. A lowercase cell is a grove: like the water at
 * a bridge, it holds scenery but no landmark.
 *
 * Slot indexes are stored and follow the reading order, so adding or removing a cell moves the
 * landmarks of existing journals.
 */

export const FIRST_MARKER_GRID = `
      m3  m3
    m2  m3  m2
  m1  M0  M0  m1
m0  M0  M0  =0  m0
  M0  M0  =0  M0
    M0  M0
`;

export const LITTLE_ISLE_GRID = `
        p8  p8  p8
      s9  p8  p8  p8
    S9  S9  P8  P8  A7
  f6  F6  l4  ~4  A7  A7
f5  F5  ~4  ~4  ~4  H5  h5
  F5  M4  L4  ~4  H5  H5
M3  M3  M3  M4  =2  W2  H4
  C0  c0  W2  =2  W2  W2
    C0  C0  W2  =2  W2
`;

export const LONE_SUMMIT_GRID = `
            p9  p9  p9
          p9  p9  p9  p9
        s9  p9  p9  p9  p9
      S9  S9  p9  =8  P8  a7
    s8  S8  P8  =8  P8  A7  A7
  f6  F6  l5  ~5  ~5  l5  A7  a7
f6  F6  F6  ~5  ~5  ~5  L5  H6
  F5  F5  L5  ~5  ~5  L5  H5  H5
f4  M4  M4  m5  -5  m5  H5  H4  h4
  M3  M3  M3  =2  =2  W2  H4  H4
    C0  c0  W2  =2  =2  W2  w2
      C0  C0  W2  =2  W2
        C0  C0
`;

export const WILD_VALLEY_GRID = `
                p8  p8  p8  p8  p8
          s9  s9  p8  p8  p8  p8  p8
        s9  S9  s9  p8  p8  p8  p8  a7
      s9  S9  S9  =8  P8  P8  P8  a7  a7
    s8  S8  S8  p8  =8  P8  P8  P8  A7  A7
  f6  f6  f6  l4  -4  -4  ~4  l4  A7  A7  a7
f6  F6  F6  F6  ~4  ~4  ~4  ~4  L4  h6  H6  h6
  f6  F6  F6  ~4  ~4  ~4  ~4  ~4  H5  H6  H6
F5  F5  f5  L4  L4  ~4  ~4  ~4  H5  H5  H5  H5
  f5  M4  M4  M4  L4  m4  -4  m4  H5  H5  h5
M3  M3  M3  M4  M4  M4  -4  L4  H5  H5  h5
  M3  M3  M3  M3  M3  =2  =2  W2  w2  H4
    c0  C0  c0  C0  W2  =2  =2  =2  W2
      C0  C0  C0  C0  W2  =2  =2  W2
        C0  C0  C0  C0
`;

export const HIGHLANDS_GRID = `
                p9  p9  p9  p9  p9
          s9  s9  p9  p9  p9  p9  p9              a9  a9  a9
        s9  s9  s9  p9  p9  p9  p9  p9          a9  A9  A9  a9
      s9  S9  S9  s9  p9  p9  P9  P9  p9          a9  A9  A9  a9
    s9  S9  S9  S9  p8  =8  P8  P8  P8              A9  =9  A9
      S8  S8  S8  S8  P8  =8  P8  P8
    f6  f6  S8  f6  p6  =6  =6  P6  P6
  f6  F6  F6  F6  F6  P6  =6  =6  P6  l4
f6  F6  F6  F5  l4  l4  ~4  ~4  ~4  L4  l4
  f5  F5  F5  F5  ~4  ~4  ~4  ~4  ~4  L4  L4
    F5  F5  f5  L4  ~4  ~4  ~4  ~4  ~4  L4              h5  h5
      m3  M3  M4  L4  L4  ~4  ~4  ~4  L4  l4          H4  H5  H5
        M3  M3  M3  M4  M4  m4  -4  m4  L4          h4  H4  H4  h4
          M3  M3  M3  M3  M3  =2  =2  W2  w2          H4  H4  H3
                    M3  W2  =2  =2  =2  =2  W2          H3  H3  H3
                          W2  W2  =2  =2  W2              H3
c2  c2  c2                  W2  W2  =2  =2  W2
  C0  c0  C0  C0
C0  C0  C0  C0
      C0  C0
`;

export const ENCHANTED_FOREST_GRID = `
                              f9  f9  f9  f9  f9
                    s9  s9  f9  f9  f9  f9  f9  f9  p9  p9
              s9  s9  s9  f9  f9  f9  f9  f9  f9  f9  p9  p9  p9
            s9  s9  s9  s9  f9  f9  f9  f9  f9  f9  p9  p9  p9  p9
          s9  S9  S9  S9  f9  f9  f9  f9  f9  f9  P9  P9  P9  P9  p9
        s8  S9  S9  S9  S9  F9  f9  -9  -9  f9  P9  P9  P9  P8  P8  p8
      s8  S8  S8  S8  S8  S8  F8  F9  =9  F9  P8  P8  P8  P8  P8  P8  a7
    f7  S8  S8  S8  S8  S8  f7  F7  =7  =7  F7  f7  P8  P8  P8  A7  A7  a7
  f6  f6  f6  f6  f6  f7  F7  F7  =7  =7  =7  F7  P7  p7  a7  A7  A7  A7  a7
    f6  F6  f6  F6  F6  f6  l5  ~5  ~5  ~5  ~5  l5  l5  h6  A7  A7  A7  a7
  f6  F6  F6  F6  F6  L5  ~5  ~5  ~5  ~5  ~5  ~5  ~5  L5  h6  h6  h6  h6  h6
f6  f6  F6  F6  f5  L5  ~5  ~5  ~5  ~5  ~5  ~5  ~5  ~5  L5  H6  H6  H6  H6  h6
  f5  f5  f5  F5  F5  L5  ~5  ~5  ~5  ~5  ~5  ~5  ~5  L5  H5  H6  H6  H6  h6
f5  F5  F5  F5  F5  f5  L5  L5  L5  ~5  ~5  ~5  L5  L5  h5  h5  h5  h5  h5  h5
  f4  f4  f4  f4  f4  f4  f4  M4  L5  l5  -5  l5  L5  H5  H5  H5  H5  H5  h5
    f4  M4  M4  M4  M4  M4  M4  M4  L5  -5  L5  f4  h4  H5  H5  H5  H5  h5
  f3  M3  M4  M4  M4  M4  M4  f3  f2  =2  =2  f2  f4  H4  H4  h4  h4  h4
    f3  M3  M3  M3  M3  M3  M3  W2  =2  =2  =2  =2  W2  f2  H4  H4  h4
      f1  f1  c1  c1  c1  f1  W2  W2  =2  =2  =2  =2  =2  W2  f2  f2
        f1  C1  C1  C1  C1  C1  W2  W2  =2  =2  =2  =2  W2  W2  f2
          c0  C0  C1  C1  C1  C0  f0  W2  W2  =2  =2  W2  W2  W2
                C0  C0  C0  C0  C0  C0  W2  =2  =2  =2  W2
                      C0  C0  C0  C0
`;
