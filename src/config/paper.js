/** Printable width of each supported thermal paper, at 8 dots per millimetre. */
export const DOTS_BY_PAPER_MM = { 58: 384, 80: 576 };
