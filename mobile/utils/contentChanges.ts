import type { Schemas } from '@/services/apiTypes'

type Block = Schemas['ContentBlock']
type ContentBody = Pick<Schemas['ContractContent'], 'parties' | 'sections'>

export interface ContentChanges {
  /** By block key: the text at the last review, or null for a new block. */
  previousTextByKey: Map<string, string | null>
  /** Without blank lines for ink, which stated nothing. */
  removedBlocks: Block[]
}

export const getNameKey = (party: Schemas['ContentParty']): string => `${party.role}.name`

/** Returns every block of a document; each party's name counts as one. */
export const listBlocks = ({ parties, sections }: ContentBody): Block[] => [
  ...parties.flatMap((party): Block[] => [
    { key: getNameKey(party), kind: 'row', label: party.heading, text: party.name },
    ...party.blocks,
  ]),
  ...sections.flatMap(({ blocks }) => blocks),
]

export const compareBlocks = (reviewedBlocks: Block[], blocks: Block[]): ContentChanges => {
  const reviewedTextByKey = new Map(reviewedBlocks.map(({ key, text }) => [key, text]))
  const currentKeys = new Set(blocks.map(({ key }) => key))
  const changedBlocks = blocks.filter(({ key, text }) => reviewedTextByKey.get(key) !== text)
  return {
    previousTextByKey: new Map(
      changedBlocks.map(({ key }) => [key, reviewedTextByKey.get(key) ?? null]),
    ),
    removedBlocks: reviewedBlocks.filter(({ key, text }) => text !== '' && !currentKeys.has(key)),
  }
}
