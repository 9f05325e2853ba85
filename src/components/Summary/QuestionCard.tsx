import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '../Controls/Button';
import { EmberCard } from '../Streak/EmberCard';
import { Type } from '../Text/Type';

interface Answer {
  label: string;
  testID: string;
  onPress(): unknown;
}

interface Props {
  title: string;
  detail: string;
  yes: Answer;
  no: Answer;
  testID?: string;
}

/** Something that a Summary asks. It can be left unanswered. */
export function QuestionCard({ title, detail, yes, no, testID }: Props): ReactElement {
  return (
    <EmberCard testID={testID}>
      <View>
        <Type variant="strong">{title}</Type>
        <Type variant="caption">{detail}</Type>
      </View>
      <ButtonRow>
        <Button kind="secondary" {...yes} />
        <Button kind="secondary" {...no} />
      </ButtonRow>
    </EmberCard>
  );
}
