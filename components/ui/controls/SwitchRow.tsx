import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // Without activeThumbColor, react-native-web draws a teal thumb.
  const thumbColors = { thumbColor: colors.onAccent, activeThumbColor: colors.onAccent };
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          trackColor={{ false: colors.inactive, true: colors.accent }}
          {...thumbColors}
          onValueChange={onChange}
        />
      }
    />
  );
}
