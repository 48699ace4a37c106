export const COLUMNS = 3;
export const LABELS_PER_PAGE = 24;

/** A4 label paper, in millimetres. Rows touch; `pitch` is from one column to the next. */
export interface LabelPaper {
  name: string;
  width: number;
  height: number;
  left: number;
  top: number;
  pitch: number;
}

export const PAPERS = [
  { name: '70 × 37 mm', width: 70, height: 37, left: 0, top: 0.5, pitch: 70 },
  { name: '63.5 × 33.9 mm', width: 63.5, height: 33.9, left: 7.2, top: 12.9, pitch: 66.04 },
] as const satisfies LabelPaper[];

export const paperNamed = (name: string | null): LabelPaper => PAPERS.find((paper) => paper.name === name) ?? PAPERS[0];

/** `skipped` places at the start of the first sheet are already used. */
export const pagesNeeded = (labels: number, skipped: number): number => Math.ceil((labels + skipped) / LABELS_PER_PAGE);
