import type { ReactElement } from 'react';
import { BrandMark } from '@/components/auth/BrandMark';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Stack } from '@/components/ui/layout/Stack';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';

const CREDITS = ['food', 'font', 'icons'] as const;

export function AboutScreen(): ReactElement {
  const { version } = useServices().appHost;
  return (
    <DetailScreen title={getText('account.about.title')}>
      <Stack align="center" gap="xs">
        <BrandMark />
        <AppText variant="pageTitle">{getText('common.appName')}</AppText>
        <AppText color="muted">{getText('account.about.version', { version })}</AppText>
      </Stack>
      <ListCard label={getText('account.about.credits')}>
        {CREDITS.map((name) => (
          <ListRow
            key={name}
            title={getText(`account.about.${name}.title`)}
            subtitle={getText(`account.about.${name}.credit`)}
          />
        ))}
      </ListCard>
      <Notice message={getText('account.about.health')} />
    </DetailScreen>
  );
}
