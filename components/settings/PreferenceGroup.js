import Coins from 'lucide-react-native/icons/coins';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { APPEARANCE_OPTIONS } from '../../constants/appearance';
import { useSettings } from '../../hooks/useSettings';
import { CurrencyPicker } from '../currency/CurrencyPicker';
import { SaveErrorText } from '../ui/ErrorText';
import { GroupHeading } from '../ui/GroupHeading';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

export function PreferenceGroup() {
  const { settings, changeSettings, saveError } = useSettings();
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const getSettingProps = (name) => ({
    value: settings[name],
    onChange: (value) => changeSettings({ [name]: value }),
  });
  return (
    <>
      <GroupHeading>Appearance</GroupHeading>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        {...getSettingProps('appearance')}
      />
      {saveError && <SaveErrorText />}
      <GroupHeading>Preferences</GroupHeading>
      <ListGroup>
        <ListRow
          icon={Coins}
          label="Currency"
          description={`${settings.defaultCurrency}, for new targets`}
          onPress={() => setIsPickingCurrency(true)}
        />
        <SwitchRow
          icon={Vibrate}
          label="Haptics"
          description="A soft tap at each breath"
          {...getSettingProps('hapticsEnabled')}
        />
        <SwitchRow
          icon={Volume2}
          label="Tones"
          description="A soft sound at each breath"
          {...getSettingProps('tonesEnabled')}
        />
      </ListGroup>
      {isPickingCurrency && (
        <CurrencyPicker
          {...getSettingProps('defaultCurrency')}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </>
  );
}
