import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tomato } from '../components/Art/Tomato';
import { Button } from '../components/Controls/Button';
import { layout } from '../components/Layout/layout';
import { Screen } from '../components/Layout/Screen';
import { Type } from '../components/Text/Type';
import { usePlatformServices } from '../contexts/ServicesContext';

type Props = { children?: ReactNode } & (
  | {
      problem: 'crashed' | 'unreadable' | 'closed' | 'closedUnsaved';
      onAction(): unknown;
      /** A button for what is better done first. */
      firstAction?: ReactNode;
    }
  | { problem: 'newer' | 'upgrading' }
);

/** Takes the whole app's place while it cannot go on. */
export function ProblemScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatformServices();
  // This can come before anything else has lifted the splash.
  useEffect(() => void device.hideSplash(), [device]);
  return (
    <Screen
      footer={
        'onAction' in props && (
          <>
            {props.firstAction}
            <Button
              kind={props.firstAction ? 'danger' : 'primary'}
              label={t(`problems.${props.problem}.action`)}
              testID="recover"
              onPress={props.onAction}
            />
          </>
        )
      }
    >
      <View style={[layout.grow, layout.centre, layout.stack]}>
        <Tomato size={96} />
        <View role="alert" style={[layout.column, layout.stack]}>
          <Type variant="title" role="heading" centred>
            {t(`problems.${props.problem}.title`)}
          </Type>
          <Type color="secondary" centred>
            {t(`problems.${props.problem}.message`)}
          </Type>
        </View>
        {props.children}
      </View>
    </Screen>
  );
}
