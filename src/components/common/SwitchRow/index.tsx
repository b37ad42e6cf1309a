import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onValueChange(value: boolean): void;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({
  value,
  disabled,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={disabled ? undefined : () => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            // React Native's Switch ignores `aria-label`.
            accessibilityLabel={rowProps.title}
            value={value}
            disabled={disabled}
            onValueChange={onValueChange}
          />
        }
      />
    </Pressable>
  );
}
