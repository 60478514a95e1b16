/** Lays out the server's content: the contract, the handover protocol and the sale notices. */
import type { PdfContent } from '@/pdf/createPdf'
import { html, renderMultiline } from '@/pdf/html'
import type { Html } from '@/pdf/html'
import { PDF_COLORS } from '@/pdf/page'
import type { Schemas } from '@/services/apiTypes'
import type { ContractContent } from '@/services/contractTypes'
import { buildSignaturePath, buildViewBox, STROKE_WIDTH } from '@/utils/signature'

type Block = Schemas['ContentBlock']

const STYLES = `
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid ${PDF_COLORS.text}; text-align: center; }
  h1, h2, .name { font-family: 'Times New Roman', 'Liberation Serif', 'Noto Serif', serif; }
  h1 { font-size: 26pt; letter-spacing: 0.5pt; }
  h2 { margin: 15pt 0 5pt; font-size: 13pt; }
  header p { margin: 0; }
  .subtitle { font-size: 11pt; }
  .small { font-size: 8pt; }
  .draft { margin-top: 10pt; padding: 5pt; border: 1pt dashed ${PDF_COLORS.tones.notice.text}; color: ${PDF_COLORS.tones.notice.text}; text-align: center; }
  .columns { display: flex; justify-content: space-between; margin: 12pt 1pt 0 0; }
  .columns > div { width: 48.5%; }
  .party { padding: 8pt 10pt; border: 0.5pt solid ${PDF_COLORS.inputBorder}; }
  .party .row { padding: 1pt 0; border: 0; font-size: 9pt; }
  .party .label { width: 38%; }
  .role { font-size: 8pt; letter-spacing: 1pt; text-transform: uppercase; }
  .name { min-height: 18pt; margin-bottom: 3pt; font-size: 13pt; font-weight: bold; }
  .row { display: flex; padding: 2.5pt 0; border-bottom: 0.5pt solid ${PDF_COLORS.border}; }
  .label { flex: none; width: 47%; padding-right: 8pt; }
  .value { flex: 1; font-weight: bold; }
  .party .value { font-weight: normal; }
  .blank { display: block; height: 18pt; border-bottom: 0.5pt solid ${PDF_COLORS.text}; }
  .row.unfilled, .note.unfilled { border-bottom: 0; }
  .row.unfilled { align-items: flex-end; }
  .note { padding: 2.5pt 0; border-bottom: 0.5pt solid ${PDF_COLORS.border}; }
  .note.unfilled { margin-top: 8pt; }
  .note .blank { height: 28pt; }
  .note .secondary { break-after: avoid; page-break-after: avoid; }
  .clause { margin: 6pt 0 5pt; text-align: justify; }
  .numbered { position: relative; padding-left: 20pt; }
  .numbered span { position: absolute; left: 0; }
  .closing { padding-top: 14pt; break-before: avoid; page-break-before: avoid; }
  .signature { height: 64pt; border-bottom: 0.75pt solid ${PDF_COLORS.text}; margin-bottom: 3pt; }
  .signature svg { display: block; width: 100%; height: 62pt; }
  .hash { margin-top: 14pt; }
`

// The handover protocol and the sale notices are set tighter, so that they usually fit one page.
const MAX_COMPACT_SECTION_COUNT = 3
const COMPACT_STYLES = `
  body { font-size: 9.5pt; line-height: 1.3; }
  h1 { font-size: 22pt; }
  h2 { margin-top: 12pt; }
  .row, .note { padding: 2pt 0; }
  .label { width: 40%; }
  .closing { padding-top: 0; }
  .signature { height: 52pt; }
  .signature svg { height: 50pt; }
  .hash { margin: 8pt 0 0; }
`

// A longer note lets its section break across pages, since moving it would leave a large gap.
const MAX_UNBROKEN_LINE_COUNT = 10
const CHARACTERS_PER_LINE = 100
// A large amount in words is one word that is wider than its column.
const THOUSANDS_PATTERN = /([a-zäöüß]{10}tausend)(?=[a-zäöüß]{10})/g

const estimateLineCount = (text: string): number =>
  text.split('\n').length + text.length / CHARACTERS_PER_LINE

const getBreakClass = (blocks: Block[]): string =>
  blocks.some(({ text }) => estimateLineCount(text) > MAX_UNBROKEN_LINE_COUNT)
    ? ''
    : 'keep-together'

const renderText = (text: string): Html =>
  text ? renderMultiline(text) : html`<span class="blank"></span>`

const renderBlock = (block: Block, clauses: Block[] = []): Html => {
  const stateClass = block.text ? '' : 'unfilled'
  switch (block.kind) {
    case 'row':
      return html`<div class="row keep-together ${stateClass}">
        <div class="label secondary">${block.label}</div>
        <div class="value">${renderText(block.text.replace(THOUSANDS_PATTERN, '$1\u00ad'))}</div>
      </div>`
    case 'note':
      return html`<div class="note ${stateClass}">
        <div class="secondary">${block.label}</div>
        <div>${renderText(block.text)}</div>
      </div>`
    case 'clause':
      return clauses.length > 1
        ? html`<p class="clause numbered">
            <span>(${clauses.indexOf(block) + 1})</span> ${block.text}
          </p>`
        : html`<p class="clause">${block.text}</p>`
  }
}

const renderParty = ({ heading, name, blocks }: Schemas['ContentParty']): Html =>
  html`<div class="party">
    <div class="role secondary">${heading}</div>
    <div class="name">${renderText(name)}</div>
    ${blocks.map((block) => renderBlock(block))}
  </div>`

const renderSection = ({ number, heading, blocks }: Schemas['ContentSection']): Html => {
  const clauses = blocks.filter(({ kind }) => kind === 'clause')
  return html`<section class="${getBreakClass(blocks)}">
    <h2>§ ${number} ${heading}</h2>
    ${blocks.map((block) => renderBlock(block, clauses))}
  </section>`
}

const renderSignature = ({
  label,
  name,
  strokes,
  signedAtText,
}: Schemas['ContentSignature']): Html =>
  html`<div>
    <div class="signature">
      ${
        strokes &&
        html`<svg viewBox="${buildViewBox(strokes)}" preserveAspectRatio="xMinYMax meet">
          <path
            d="${buildSignaturePath(strokes)}"
            fill="none"
            stroke="#14213d"
            stroke-width="${STROKE_WIDTH}"
            stroke-linecap="round"
            stroke-linejoin="round"
          />
        </svg>`
      }
    </div>
    <div><b>${name}</b></div>
    <div class="small secondary">${label} · ${signedAtText ?? 'Ort, Datum, Unterschrift'}</div>
  </div>`

/** The last section shares the page with the signatures, so that they never stand alone. */
const renderClosing = (content: ContractContent, lastSection: Schemas['ContentSection']): Html =>
  html`<div class="${getBreakClass(lastSection.blocks)}">
    ${renderSection(lastSection)}
    <div class="closing keep-together">
      ${content.soloNote && html`<p>${content.soloNote}</p>`}
      <div class="columns">${content.signatures.map(renderSignature)}</div>
      <p class="hash small secondary">
        ${content.reference}<br />
        Prüfsumme des Inhalts (SHA-256): ${content.contentHash}
      </p>
    </div>
  </div>`

export const buildContractDocument = (content: ContractContent): PdfContent => ({
  title: content.documentTitle,
  styles: content.sections.length <= MAX_COMPACT_SECTION_COUNT ? STYLES + COMPACT_STYLES : STYLES,
  body: html`<header>
      <h1>${content.title}</h1>
      <p class="subtitle">${content.subtitle}</p>
      <p class="small secondary">${content.reference}</p>
    </header>
    ${content.isDraft && html`<div class="draft"><b>Entwurf</b> – gilt erst mit den Unterschriften beider Parteien</div>`}
    <div class="columns">${content.parties.map(renderParty)}</div>
    ${content.sections.slice(0, -1).map(renderSection)}
    ${content.sections.slice(-1).map((section) => renderClosing(content, section))}`,
})
