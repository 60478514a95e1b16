import { PDF_COLORS } from '@/pdf/page'

const { accent, border, textSecondary, tones } = PDF_COLORS

export const CHECK_REPORT_STYLES = `
  .kicker { margin-bottom: 4pt; color: ${accent}; font-weight: bold; }
  .masthead { margin-bottom: 12pt; padding-bottom: 8pt; border-bottom: 2pt solid ${accent}; }
  .ok { color: ${tones.ok.text}; background: ${tones.ok.fill}; }
  .notice { color: ${tones.notice.text}; background: ${tones.notice.fill}; }
  .defect, .defects, .critical { color: ${tones.defect.text}; background: ${tones.defect.fill}; }
  .clear { color: ${tones.ok.text}; background: ${tones.ok.fill}; }
  .notApplicable, .unchecked, .incomplete { color: ${textSecondary}; background: ${tones.neutral.fill}; }
  .verdict { padding: 10pt 12pt; border-radius: 5pt; }
  .verdict h2 { margin: 0 0 2pt; }
  .verdict p { margin: 0; }
  ul { margin: 4pt 0 0; padding-left: 13pt; }
  li { margin-bottom: 2pt; }
  .details { margin-top: 12pt; }
  .details div { display: inline-block; width: 33%; padding: 0 8pt 6pt 0; vertical-align: top; }
  .details span { display: block; color: ${textSecondary}; font-size: 8.5pt; }
  .counts th, .counts td { padding: 3.5pt 0; border-bottom: 0.5pt solid ${border}; }
  .counts thead th { color: ${textSecondary}; font-size: 8.5pt; font-weight: normal; }
  .counts tbody th { font-weight: normal; }
  .counts .count { width: 15%; text-align: right; }
  .counts .total th, .counts .total td { border-bottom: 0; font-weight: bold; }
  .item { padding: 5pt 0; border-top: 0.5pt solid ${border}; }
  .item .status { width: 17%; text-align: right; }
  .item .question { color: ${textSecondary}; font-size: 8.5pt; }
  .badge { display: inline-block; padding: 1.5pt 7pt; border-radius: 8pt; font-size: 8.5pt; font-weight: bold; white-space: nowrap; }
  .note { margin: 4pt 0 0; padding-left: 7pt; border-left: 2pt solid ${border}; }
  .photos { font-size: 0; }
  .photos img { max-width: 32%; max-height: 150pt; margin: 5pt 1.3% 0 0; border-radius: 3pt; vertical-align: top; }
  .advice { margin-top: 14pt; font-size: 8.5pt; }
`
