import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useEffect, useState, type ReactElement } from 'react';

import { toLocalDate } from '@/domain/zoned-time';
import { commonMessages } from '@/i18n/messages/common';
import { termsMessages } from '@/i18n/messages/terms';
import { useAppSnapshot, useAppStore } from '@/state/app-context';
import { Button } from '@/ui/button';
import { Card, CardHeader, CardSection } from '@/ui/card';
import { useFeedback } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Caption, Text } from '@/ui/text';

export function TermsScreen(): ReactElement {
  const store = useAppStore();
  const { settings, formatter, timeZone } = useAppSnapshot();
  const [acceptedAt] = useState(settings.termsAcceptedAt);
  const { runWrite } = useFeedback();
  const isFirstLaunch = acceptedAt === null;
  const hasJustAgreed = isFirstLaunch && settings.termsAcceptedAt !== null;

  // Navigating in an effect lets the route guard see the agreement first.
  useEffect(() => {
    if (hasJustAgreed) router.replace('/profiles/new');
  }, [hasJustAgreed]);

  function acceptTerms(): void {
    runWrite(() => store.saveDeviceState({ termsAcceptedAt: store.dependencies.clock.getNow() }));
  }

  return (
    <Screen
      title={commonMessages.appName}
      hasBackButton={!isFirstLaunch}
      footer={isFirstLaunch && <Button variant="primary" label={termsMessages.agree} onPress={acceptTerms} />}
    >
      {isFirstLaunch && (
        <Column gap="sm">
          <Text variant="headline">{termsMessages.welcome}</Text>
          <Text color="muted">{termsMessages.welcomeDetail}</Text>
        </Column>
      )}
      <Card>
        <CardHeader title={termsMessages.disclaimerTitle} icon={Stethoscope} accent="blue" />
        <CardSection>
          <Text>{termsMessages.disclaimer}</Text>
        </CardSection>
      </Card>
      <Section title={termsMessages.title}>
        {termsMessages.sections.map(({ title, text }) => (
          <Column key={title} gap="xs">
            <Text variant="strong" headingLevel={3}>
              {title}
            </Text>
            <Text>{text}</Text>
          </Column>
        ))}
      </Section>
      {!isFirstLaunch && (
        <Caption>
          {termsMessages.acceptedOn(formatter.formatFullDate(toLocalDate(acceptedAt, timeZone)))}
        </Caption>
      )}
    </Screen>
  );
}
