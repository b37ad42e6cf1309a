import type { ReactElement } from 'react';
import { useUpdateSettings } from '../../../../hooks/useUpdateSettings';
import { type Settings, useSetting } from '../../../../store/settingsStore';
import { FilterChip } from '../../../common/FilterChip';
import { ChoiceGroup } from './ChoiceGroup';

type ChoiceKey = 'language' | 'themeMode' | 'refreshSec';

interface SettingChoiceProps<Key extends ChoiceKey> {
  settingKey: Key;
  label: string;
  options: readonly Settings[Key][];
  getOptionLabel(option: Settings[Key]): string;
}

export function SettingChoice<Key extends ChoiceKey>({
  settingKey,
  label,
  options,
  getOptionLabel,
}: SettingChoiceProps<Key>): ReactElement {
  const selectedOption = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceGroup label={label}>
      {options.map(option => (
        <FilterChip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === selectedOption}
          onPress={() => updateSettings({ [settingKey]: option })}
        />
      ))}
    </ChoiceGroup>
  );
}
