import type { ReactElement } from 'react';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import type { Settings } from '../../model/settings';
import { SwitchRow, type SwitchRowProps } from '../Controls/SwitchRow';

type Flag = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface Props extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  setting: Flag;
}

export function SettingSwitch({ setting, ...row }: Props): ReactElement {
  const { updateSettings } = useActions();
  return (
    <SwitchRow
      {...row}
      value={useSetting(setting)}
      onChange={on => updateSettings({ [setting]: on })}
    />
  );
}
