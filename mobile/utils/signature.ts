export type Point = [x: number, y: number]
export type Stroke = Point[]

export const STROKE_WIDTH = 2.5
export const MAX_POINT_COUNT = 10_000
// The diagonal, in points, below which a stroke is a dot.
const MIN_STROKE_EXTENT = 5

const getBounds = (points: Point[]) => {
  const xValues = points.map(([x]) => x)
  const yValues = points.map(([, y]) => y)
  const left = Math.min(...xValues)
  const top = Math.min(...yValues)
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top }
}

export const isMoreThanDot = (strokes: Stroke[]): boolean =>
  strokes.map(getBounds).some(({ width, height }) => Math.hypot(width, height) >= MIN_STROKE_EXTENT)

/** Returns the SVG `viewBox` that crops a signature to its strokes. */
export const buildViewBox = (strokes: Stroke[]): string => {
  const { left, top, width, height } = getBounds(strokes.flat())
  const margin = STROKE_WIDTH
  return [left - margin, top - margin, width + 2 * margin, height + 2 * margin].join(' ')
}

/** Curves through the midpoints between samples, so that a fast stroke shows no corners. */
const buildStrokePath = (stroke: Stroke): string =>
  stroke
    .map(([x, y], index) => {
      const [nextX, nextY] = stroke[index + 1] ?? [x, y]
      const curve = `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`
      return index === 0 ? `M${x} ${y}${curve}` : curve
    })
    .join('')

export const buildSignaturePath = (strokes: Stroke[]): string =>
  strokes.map(buildStrokePath).join('')
