import i18n from '@/lang/i18n'
import { html, renderMultiline } from '@/pdf/html'
import type { Html } from '@/pdf/html'
import type { Check } from '@/services/checkService'
import { abridgeNote, listCheckDetails } from '@/utils/checkDetails'
import {
  countAnswered,
  countStatuses,
  getVerdict,
  groupByCategory,
  groupFindings,
  ITEM_STATUSES,
  listSteps,
} from '@/utils/checks'
import type { CheckStep } from '@/utils/checks'

// The list of all items prints each note in full.
const MAX_SUMMARY_NOTE_LENGTH = 160

const t = i18n.getFixedT('de')

const renderFindingList = (steps: CheckStep[]): Html =>
  html`<ul>
    ${steps.map(({ key, note }) => {
      const summary = abridgeNote(note, MAX_SUMMARY_NOTE_LENGTH)
      return html`<li><b>${t(`checks.items.${key}.title`)}</b>${summary && `: ${summary}`}</li>`
    })}
  </ul>`

const renderFindings = (heading: string, steps: CheckStep[]): Html | false =>
  steps.length > 0 &&
  html`<h2>${heading}</h2>
    ${renderFindingList(steps)}`

const renderVerdict = (steps: CheckStep[]): Html => {
  const { kind, count } = getVerdict(steps)
  const { criticalDefects } = groupFindings(steps)
  return html`<div class="verdict ${kind}">
    <h2>${t(`checks.verdicts.${kind}.title`, { count })}</h2>
    <p>${countAnswered(steps)} von ${steps.length} Punkten bewertet</p>
    ${criticalDefects.length > 0 && renderFindingList(criticalDefects)}
  </div>`
}

const renderCountCells = (steps: CheckStep[]): Html[] => {
  const counts = countStatuses(steps)
  return ITEM_STATUSES.map((status) => html`<td class="count">${counts[status] || '–'}</td>`)
}

const renderCountTable = (steps: CheckStep[]): Html =>
  html`<table class="counts keep-together">
    <thead>
      <tr>
        <th>Bereich</th>
        ${ITEM_STATUSES.map((status) => html`<th class="count">${t(`checks.statusTotals.${status}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${groupByCategory(steps).map(
        ([category, categorySteps]) =>
          html`<tr>
            <th>${t(`checks.categories.${category}`)}</th>
            ${renderCountCells(categorySteps)}
          </tr>`,
      )}
      <tr class="total">
        <th>Gesamt</th>
        ${renderCountCells(steps)}
      </tr>
    </tbody>
  </table>`

const renderItem = (step: CheckStep, dataUriById: Record<string, string>): Html =>
  html`<div class="item keep-together">
    <table>
      <tr>
        <td>
          <b>${t(`checks.items.${step.key}.title`)}</b>
          ${step.isCritical && html`<span class="secondary">(kritischer Punkt)</span>`}
          <div class="question">${t(`checks.items.${step.key}.question`)}</div>
        </td>
        <td class="status">
          <span class="badge ${step.status}">${t(`checks.statuses.${step.status}`)}</span>
        </td>
      </tr>
    </table>
    ${step.note && html`<p class="note">${renderMultiline(step.note)}</p>`}
    <div class="photos">
      ${step.attachmentIds.map((id) => html`<img src="${dataUriById[id]}" alt="" />`)}
    </div>
  </div>`

/** Always German. `dataUriById` holds a downscaled copy of every photo. */
export const renderCheckReport = (check: Check, dataUriById: Record<string, string>): Html => {
  const steps = listSteps(check)
  const { criticalDefects, otherDefects, notices } = groupFindings(steps)
  return html`<div class="masthead">
      <p class="kicker">Prüfbericht · ${t('checks.name')}</p>
      <h1>${check.title}</h1>
    </div>
    ${renderVerdict(steps)}
    <div class="details">
      ${listCheckDetails(check, 'de').map(({ label, value }) => html`<div><span>${label}</span>${value}</div>`)}
    </div>
    ${renderFindings(criticalDefects.length > 0 ? 'Weitere Mängel' : 'Mängel', otherDefects)}
    ${renderFindings('Hinweise', notices)}
    <h2>Ergebnis nach Bereich</h2>
    ${renderCountTable(steps)}
    <p class="advice secondary">
      Private Sichtprüfung ohne Werkzeug. Preis, Kilometerstand und Erstzulassung sind Angaben des
      Verkäufers. ${t('common.disclaimer.check')}
    </p>
    <div class="new-page">
      ${groupByCategory(steps).map(
        ([category, categorySteps]) =>
          html`<h2>${t(`checks.categories.${category}`)}</h2>
            ${categorySteps.map((step) => renderItem(step, dataUriById))}`,
      )}
    </div>`
}
