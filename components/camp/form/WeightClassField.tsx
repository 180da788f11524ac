import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Field, useInputBoxStyle } from '@/components/ui/fields/Field';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { SIZE } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import {
  getDefaultClassGroup,
  listWeightClasses,
  WEIGHT_CLASS_GROUPS,
  type WeightClass,
} from '@/lib/domain/camp/weightClasses';
import { getWeightQuantity } from '@/lib/domain/common/weight';

interface WeightClassFieldProps {
  value: WeightClass | undefined;
  onChange: (weightClass: WeightClass) => void;
}

export function WeightClassField({ value, onChange }: WeightClassFieldProps): ReactElement {
  const { colors } = useTheme();
  const profile = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const [group, setGroup] = useState(value?.group ?? getDefaultClassGroup(profile));
  const boxStyle = useInputBoxStyle(false, isOpen);
  const label = getText('camp.form.weightClass');
  const valueText = getText(value ? `camp.weightClasses.${value.name}` : 'common.choose');

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        style={boxStyle}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Stack isFlexible>
          <AppText variant="input" color={value ? 'text' : 'muted'}>
            {valueText}
          </AppText>
        </Stack>
        <ChevronDown size={SIZE.icon} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={
            <ChipGroup
              label={getText('camp.form.classGroup')}
              layout="fill"
              options={WEIGHT_CLASS_GROUPS}
              getLabel={(option) => getText(`camp.form.classGroups.${option}`)}
              value={group}
              onChange={setGroup}
            />
          }
        >
          <AppText variant="caption" color="muted">
            {getText(`camp.form.classGroupHints.${group}`)}
          </AppText>
          <RowList>
            {listWeightClasses(group).map((weightClass) => (
              <ListRow
                key={weightClass.id}
                title={getText(`camp.weightClasses.${weightClass.name}`)}
                trailing={
                  <Row gap="sm">
                    {weightClass === value && <Check size={SIZE.icon} color={colors.accentText} />}
                    <Metric
                      variant="metricSmall"
                      {...getWeightQuantity(weightClass.limitKg, profile.weightUnit, 'down')}
                    />
                  </Row>
                }
                onPress={() => {
                  onChange(weightClass);
                  setIsOpen(false);
                }}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </Field>
  );
}
