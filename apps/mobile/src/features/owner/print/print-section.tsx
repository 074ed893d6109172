import { printDocumentSchema, type PrintDocumentKind } from '@menu/contract';
import type { LanguageCode } from '@menu/food';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/services-context';
import { Button, Row, Section, Text } from '../../../ui';
import { useAuthenticatedClient } from '../../session/use-session';
import { OwnerErrorBanner } from '../owner-error-banner';
import { MENU_TRANSFER_TIMEOUT_MS } from '../owner-queries';

const OUTPUTS = [
  { action: 'print', icon: Printer },
  { action: 'share', icon: Share },
] as const;

interface PrintSectionProps {
  kind: PrintDocumentKind;
  language: LanguageCode;
  title: string;
  description: string;
}

export function PrintSection({ kind, language, title, description }: PrintSectionProps): ReactElement {
  const { t } = useTranslation();
  const { sharing, clock } = useServices();
  const client = useAuthenticatedClient();
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(action: 'print' | 'share') {
      const utcOffsetMinutes = -new Date(clock.now()).getTimezoneOffset();
      const path = `/owner/print/${kind}?language=${language}&utcOffsetMinutes=${utcOffsetMinutes}`;
      const { html } = await client.requestJson({
        path,
        schema: printDocumentSchema,
        timeoutMs: MENU_TRANSFER_TIMEOUT_MS,
      });
      await (action === 'print' ? sharing.printHtml(html) : sharing.shareHtmlAsPdf(html));
    },
  });

  return (
    <Section title={title} gap="md">
      <Text color="muted">{description}</Text>
      <OwnerErrorBanner error={error} />
      <Row isWrapping>
        {OUTPUTS.map(({ action, icon }) => (
          <Button
            key={action}
            variant="secondary"
            icon={icon}
            label={t(`actions.${action}`)}
            accessibilityLabel={`${t(`actions.${action}`)}: ${title}`}
            isLoading={isPending && variables === action}
            onPress={() => mutate(action)}
            style={styles.button}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
