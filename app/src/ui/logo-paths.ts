/** Two peaks and the road that winds between them, on a square of 32. */
export const logoPaths = {
  peaks: 'M5 22 13 8l4.4 7.2L20.5 11 27 22Z',
  road: 'm14.5 13.5-2.3 3.3 4.3 2.2-2.5 3.6',
  roadWidth: 1.7,
};
