import type { ReactElement } from 'react';
import { useActions } from '../../contexts/StoreContext';
import { useSetting } from '../../hooks/useRecords';
import { SwitchRow, type SwitchRowProps } from '../Controls/SwitchRow';

interface Props extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  setting: 'daysOff' | 'walkingPadMode' | 'remindersOn' | 'phoneOnDesk' | 'cardShowsProfile';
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
