import type { ReactElement } from 'react';
import { SessionRow } from '@/components/history/SessionRow';
import { NutritionLogTiles } from '@/components/nutrition/NutritionLogTiles';
import { SpeakLogTile } from '@/components/speech/SpeakLogTile';
import { TemplateShortcuts } from '@/components/templates/TemplateShortcuts';
import { ActionTile } from '@/components/ui/controls/ActionTile';
import { RowList } from '@/components/ui/layout/ListCard';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { WeighInLogTile } from '@/components/weight/WeighInLogTile';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { useRecentSessions, useRepeatSession } from '@/hooks/history/useSessions';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { SESSION_TYPES } from '@/lib/domain/session/session';
import type { SessionType } from '@/types/records';

const RECENT_SESSION_COUNT = 2;
const TYPE_ROWS = [SESSION_TYPES.slice(0, 4), SESSION_TYPES.slice(4)];

export function LogSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const recentSessions = useRecentSessions().data?.slice(0, RECENT_SESSION_COUNT) ?? [];
  const repetition = useRepeatSession();

  function openForm(type: SessionType): void {
    onClose();
    navigation.navigate('SessionForm', { draft: { type } });
  }

  return (
    <Sheet title={getText('history.log.title')} onClose={onClose}>
      {recentSessions.length > 0 && (
        <Stack gap="none">
          <SectionLabel>{getText('history.log.again')}</SectionLabel>
          <RowList>
            {recentSessions.map((session) => (
              <SessionRow
                key={session.type}
                session={session}
                onPress={() => repetition.run(session).then(onClose)}
              />
            ))}
          </RowList>
        </Stack>
      )}
      <Stack gap="sm">
        <SectionLabel>{getText('history.log.session')}</SectionLabel>
        {TYPE_ROWS.map((types) => (
          <Row key={types[0]} gap="sm">
            {types.map((type) => (
              <ActionTile
                key={type}
                {...SESSION_TYPE_STYLES[type]}
                label={getText(`common.sessionTypes.${type}`)}
                onPress={() => openForm(type)}
              />
            ))}
          </Row>
        ))}
      </Stack>
      <Stack gap="sm">
        <SectionLabel>{getText('history.log.more')}</SectionLabel>
        <Row gap="sm">
          <SpeakLogTile onClose={onClose} />
          <WeighInLogTile onClose={onClose} />
          <NutritionLogTiles onClose={onClose} />
        </Row>
      </Stack>
      <TemplateShortcuts onClose={onClose} />
    </Sheet>
  );
}
