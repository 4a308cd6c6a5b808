import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenUrl } from '@/hooks/app/use-open-url';
import { space } from '@/theme/tokens';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <View>
      <AppText variant="small" color="textSecondary" isCentered>
        {t('signIn.legalNotice')}
      </AppText>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Touchable key={page} role="link" onPress={() => openUrl(`/${page}`)} style={styles.link}>
            <AppText variant="smallStrong" color="accentText">
              {t(`settings.${page}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.l },
  link: { justifyContent: 'center' },
});
