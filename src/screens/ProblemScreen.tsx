import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tomato } from '../components/Art/Tomato';
import { Button } from '../components/Controls/Button';
import { layout } from '../components/Layout/layout';
import { Screen } from '../components/Layout/Screen';
import { Type } from '../components/Text/Type';
import { usePlatformServices } from '../contexts/ServicesContext';

type Props =
  { problem: 'crashed' | 'unreadable' | 'closed'; onAction(): unknown } | { problem: 'newer' };

/** Takes the whole app's place when it cannot go on. */
export function ProblemScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatformServices();
  // A crash in the very first screen comes before anything else has lifted the splash.
  useEffect(() => void device.hideSplash(), [device]);
  return (
    <Screen
      footer={
        props.problem !== 'newer' && (
          <Button
            label={t(`problems.${props.problem}.action`)}
            testID="recover"
            onPress={props.onAction}
          />
        )
      }
    >
      <View role="alert" style={[layout.grow, layout.centre, layout.stack]}>
        <Tomato size={96} />
        <Type variant="title" role="heading" centred>
          {t(`problems.${props.problem}.title`)}
        </Type>
        <Type color="secondary" centred>
          {t(`problems.${props.problem}.message`)}
        </Type>
      </View>
    </Screen>
  );
}
