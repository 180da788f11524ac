import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { type FighterProps, FighterSections } from './FighterSections';
import { FighterSyncAge, FighterWarning, ThreadButton } from './headerParts';

/** Fighter Detail beside Squad on a tablet. */
export function FighterPane({ gymId, entry }: FighterProps): ReactElement {
  return (
    <>
      <Card>
        <Row>
          <Stack gap="none" isFlexible>
            <AppText role="heading" variant="pageTitle" numberOfLines={2}>
              {entry.fighter.name}
            </AppText>
            <AppText variant="caption" color="muted">
              <FighterSyncAge entry={entry} />
            </AppText>
          </Stack>
          <ThreadButton entry={entry} />
        </Row>
        <FighterWarning entry={entry} />
      </Card>
      <FighterSections gymId={gymId} entry={entry} />
    </>
  );
}
