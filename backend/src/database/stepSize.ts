/** Ids are random, so each row costs a page of each of its indexes. */
export const ROWS_PER_STEP = 100;
