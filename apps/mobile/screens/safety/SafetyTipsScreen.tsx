import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/types/navigation';

const TIP_GROUPS = [
  {
    title: 'forYou',
    tips: [
      { name: 'publicPlace', icon: 'sunny' },
      { name: 'tellSomeone', icon: 'shield-checkmark' },
      { name: 'privacy', icon: 'lock-closed' },
      { name: 'leave', icon: 'exit' },
    ],
  },
  {
    title: 'forDog',
    tips: [
      { name: 'introduction', icon: 'walk' },
      { name: 'signals', icon: 'eye' },
      { name: 'health', icon: 'medkit' },
    ],
  },
] as const;

export function SafetyTipsScreen({ navigation }: ScreenProps<'SafetyTips'>): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <Section>
        <Row
          icon="call"
          iconColor="dangerText"
          title={t('safetyTips.emergency.title')}
          subtitle={t('safetyTips.emergency.text')}
        />
      </Section>
      {TIP_GROUPS.map(({ title, tips }) => (
        <Section key={title} title={t(`safetyTips.${title}`)}>
          {tips.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`safetyTips.${name}.title`)}
              subtitle={t(`safetyTips.${name}.text`)}
            />
          ))}
        </Section>
      ))}
      <Button label={t('contacts.manage')} onPress={() => navigation.navigate('SafetyContacts')} />
    </ScrollScreen>
  );
}
