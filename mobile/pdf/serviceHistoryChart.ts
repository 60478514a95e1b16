import { html } from '@/pdf/html'
import type { Html } from '@/pdf/html'
import { PDF_COLORS } from '@/pdf/page'
import { formatDate, formatDistance } from '@/utils/format'
import type { MileageReading } from '@/utils/mileage'
import { buildMileageChart } from '@/utils/mileageChart'

// In the units of the SVG's view box.
const PLOT = { left: 58, top: 8, width: 420, height: 110 }
const VIEW_BOX = '0 0 485 136'
const DATE_BASELINE = PLOT.height + 14

const renderGridLine = (y: number, mileageKm: number): Html =>
  html`<path d="M0 ${y}H${PLOT.width}" stroke="${PDF_COLORS.border}" stroke-width="0.5" />
    <text x="-6" y="${y + 3}" text-anchor="end">${formatDistance(mileageKm, 'de')}</text>`

/** Prints nothing unless the readings span at least two days. */
export const renderMileageChart = (readings: MileageReading[]): Html => {
  const chart = buildMileageChart(readings, PLOT.width, PLOT.height)
  if (!chart) {
    return html``
  }
  const positions = chart.points.map(({ y }) => y)

  return html`<h2>Kilometerverlauf</h2>
    <svg viewBox="${VIEW_BOX}" width="100%" font-size="8.5" fill="${PDF_COLORS.textSecondary}">
      <g transform="translate(${PLOT.left} ${PLOT.top})">
        <path d="${chart.areaPath}" fill="${PDF_COLORS.tones.accent.fill}" />
        ${renderGridLine(Math.min(...positions), chart.highestKm)}
        ${renderGridLine(Math.max(...positions), chart.lowestKm)}
        <path d="${chart.linePath}" fill="none" stroke="${PDF_COLORS.accent}" stroke-width="1.5" />
        ${chart.points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2" fill="${PDF_COLORS.accent}" />`)}
        <text y="${DATE_BASELINE}">${formatDate(chart.firstDate, 'numeric', 'de')}</text>
        <text x="${PLOT.width}" y="${DATE_BASELINE}" text-anchor="end">
          ${formatDate(chart.lastDate, 'numeric', 'de')}
        </text>
      </g>
    </svg>`
}
