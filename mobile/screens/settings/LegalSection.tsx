import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'

import Card from '@/components/Card'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import { env } from '@/config/env'
import { useAction } from '@/hooks/useAction'

const LegalSection = () => {
  const { t } = useTranslation()
  const openLink = useAction(openURL)
  const links = [
    { title: t('settings.legal.privacyPolicy'), url: env.privacyPolicyUrl },
    { title: t('settings.legal.terms'), url: env.termsUrl },
    { title: t('settings.legal.imprint'), url: env.imprintUrl },
  ]

  return (
    <>
      <SectionHeading title={t('settings.legal.title')} />
      <Card isDivided>
        <ListRow title={t('common.disclaimer.title')} subtitle={t('common.disclaimer.text')} />
        {links.map(({ title, url }) =>
          url ? (
            <ListRow
              key={title}
              title={title}
              trailing={<Icon name="open-in-new" size={20} />}
              onPress={() => openLink.run(url)}
            />
          ) : null,
        )}
      </Card>
    </>
  )
}

export default LegalSection
