import { resolveLanguage } from '@menu/food';
import { useMutation, useQuery } from '@tanstack/react-query';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Button, ErrorBanner } from '../../ui';

/** Renders nothing when the device has no voice for `language`: another voice would mispronounce the text. */
export function ReadAloudButton({ text, language }: { text: string; language: string }): ReactElement | null {
  const { t } = useTranslation('waiter');
  const { speech } = useServices();
  const voiceTags = useQuery({ queryKey: ['voice-languages'], queryFn: speech.listVoiceLanguages }).data;
  const speaking = useMutation({ mutationFn: (languageTag: string) => speech.speakText(text, languageTag) });

  useEffect(() => () => void speech.stopSpeech(), [speech, text]);

  const voiceTag = voiceTags?.find((tag) => resolveLanguage(tag) === language);
  if (!voiceTag) return null;
  if (speaking.isPending)
    return <Button variant="secondary" icon={Square} label={t('stopReading')} onPress={speech.stopSpeech} />;
  return (
    <>
      {speaking.isError && <ErrorBanner error={speaking.error} />}
      <Button
        variant="secondary"
        icon={Volume2}
        label={t('readAloud')}
        onPress={() => speaking.mutate(voiceTag)}
      />
    </>
  );
}
