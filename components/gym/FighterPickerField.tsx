import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Field } from '@/components/ui/fields/Field';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE, SPACING } from '@/constants/layout';
import { useCurrentGym } from '@/hooks/gym/useGym';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { toggleItem } from '@/lib/domain/gym/lists';
import { listFighters, matchesName } from '@/lib/domain/gym/members';
import { MIN_SEARCHABLE_COUNT, NameSearchField } from './NameSearchField';

/** Edits the form's `fighterIds`. */
export function FighterPickerField(): ReactElement {
  const fighters = listFighters(useCurrentGym());
  const { field, fieldState } = useController<{ fighterIds: string[] }, 'fighterIds'>({
    name: 'fighterIds',
  });
  const [searchText, setSearchText] = useState('');
  const matches = fighters.filter(({ name }) => matchesName(name, searchText));
  const allIds = fighters.map(({ userId }) => userId);
  const areAllSelected = allIds.every((id) => field.value.includes(id));
  const emptyText = getText(fighters.length === 0 ? 'gym.picker.empty' : 'gym.noNameMatches');
  const label = getText('gym.picker.label', {
    selected: field.value.length,
    total: fighters.length,
  });
  return (
    <Card
      label={label}
      style={styles.card}
      accessory={
        fighters.length > 1 && (
          <Button
            variant="plain"
            size="small"
            label={getText(areAllSelected ? 'gym.picker.clear' : 'gym.picker.selectAll')}
            onPress={() => field.onChange(areAllSelected ? [] : allIds)}
          />
        )
      }
    >
      {fighters.length >= MIN_SEARCHABLE_COUNT && (
        <NameSearchField value={searchText} onChangeText={setSearchText} />
      )}
      <Field
        hidesLabel
        label={label}
        error={fieldState.error?.message}
        hint={matches.length === 0 ? emptyText : undefined}
      >
        <Row wraps gap="none">
          {matches.map(({ userId, name }) => (
            <FighterCheckbox
              key={userId}
              name={name}
              isSelected={field.value.includes(userId)}
              onPress={() => field.onChange(toggleItem(field.value, userId))}
            />
          ))}
        </Row>
      </Field>
    </Card>
  );
}

function FighterCheckbox({
  name,
  isSelected,
  onPress,
}: {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} style={styles.checkbox} onPress={onPress}>
      <Icon size={SPACING.xxl} color={isSelected ? colors.accentText : colors.muted} />
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  checkbox: {
    width: '50%',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  name: { flex: 1 },
});
