import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_VIEW_BOX } from '@/domain/signature';

export interface Point {
  x: number;
  y: number;
}

/** In view box units: a tenth of the pad's width, which a tap or a slip of the finger stays below. */
const MIN_STROKE_LENGTH = 60;
/** The two commands that start a stroke at the far corner. */
const LONGEST_ADDITION = `M${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`.length * 2;

/** Converts a touch on a pad that is `padWidth` wide to integer coordinates inside SIGNATURE_VIEW_BOX. */
export function convertToViewBox({ x, y }: Point, padWidth: number): Point {
  const { width, height } = SIGNATURE_VIEW_BOX;
  const convertCoordinate = (coordinate: number, maximum: number) =>
    Math.min(maximum, Math.max(0, Math.round((coordinate * width) / padWidth)));
  return { x: convertCoordinate(x, width), y: convertCoordinate(y, height) };
}

export function isPathFull(pathData: string): boolean {
  return pathData.length + LONGEST_ADDITION > MAX_SIGNATURE_PATH_LENGTH;
}

/** The line of zero length makes a tap draw a dot. */
export function startStroke(pathData: string, { x, y }: Point): string {
  return isPathFull(pathData) ? pathData : `${pathData}M${x} ${y}L${x} ${y}`;
}

export function extendStroke(pathData: string, point: Point): string {
  if (pathData === '') {
    // Clear was pressed with another finger during the stroke.
    return startStroke(pathData, point);
  }
  const command = `L${point.x} ${point.y}`;
  return isPathFull(pathData) || pathData.endsWith(command) ? pathData : pathData + command;
}

/** Reports whether the strokes in `pathData` are together long enough to be a signature. */
export function isSignature(pathData: string): boolean {
  let strokeLength = 0;
  let previousPoint = { x: 0, y: 0 };
  for (const [, command, x, y] of pathData.matchAll(/([ML])(\d+) (\d+)/g)) {
    const point = { x: Number(x), y: Number(y) };
    if (command === 'L') {
      strokeLength += Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
    }
    previousPoint = point;
  }
  return strokeLength >= MIN_STROKE_LENGTH;
}
