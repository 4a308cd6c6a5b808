import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useDraft } from '@/hooks/chat/use-draft';
import { useSendMessage } from '@/hooks/chat/use-messages';
import { countCharacters } from '@/lib/forms/validators';
import { size, space } from '@/theme/tokens';
import { API_LIMITS } from '@/types/api-limits';

const { maxLength } = API_LIMITS['Message.body'];
const COUNTER_THRESHOLD = maxLength * 0.9;

export function Composer({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [draft, setDraft] = useDraft(matchId);
  const sendMessage = useSendMessage(matchId);
  const length = countCharacters(draft);
  const isTooLong = length > maxLength;

  function sendDraft(): void {
    void sendMessage(draft.trim());
    setDraft('');
  }

  return (
    <View style={styles.composer}>
      <View style={styles.toolbar}>
        <Touchable
          onPress={() => navigation.navigate('ProposeMeetup', { matchId })}
          style={styles.proposeButton}
        >
          <Pill icon="calendar" color="accentText" label={t('proposeMeetup.title')} />
        </Touchable>
        {length >= COUNTER_THRESHOLD && (
          <AppText
            aria-live="polite"
            variant="smallStrong"
            color={isTooLong ? 'dangerText' : 'textSecondary'}
          >
            {t(isTooLong ? 'chat.tooLong' : 'chat.counter', { length, maxLength })}
          </AppText>
        )}
      </View>
      <View style={styles.inputRow}>
        <Surface color="cardBackground" style={styles.inputFrame}>
          <AppTextInput
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            multiline
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </Surface>
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          color="textOnFill"
          background="accentFill"
          isDisabled={length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.s, paddingBottom: space.xs },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  proposeButton: { justifyContent: 'center' },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  inputFrame: { flex: 1, borderRadius: size.touchTarget / 2 },
  input: {
    minHeight: size.touchTarget,
    maxHeight: 132,
    paddingHorizontal: space.m,
    paddingVertical: 11,
  },
});
