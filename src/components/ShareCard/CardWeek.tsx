import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import type { WeekDay } from '../../rules/sharing/cards';
import { dayNumber, weekdayOfDay } from '../../rules/time/calendar';
import { useCard } from './cardGrid';
import { CardRow, CardText } from './CardParts';

interface Props {
  week: WeekDay[];
  draw(day: WeekDay): ReactNode;
}

/** The last seven days, each as a picture above its initial. */
export function CardWeek({ week, draw }: Props): ReactElement {
  const { weekday } = useFormats();
  const { unit } = useCard();
  return (
    <CardRow gap={9}>
      {week.map(day => (
        <View key={day.date} style={{ flex: 1, alignItems: 'center', gap: 4 * unit }}>
          {draw(day)}
          <CardText variant="label" size={10}>
            {weekday(weekdayOfDay(dayNumber(day.date)), 'narrow')}
          </CardText>
        </View>
      ))}
    </CardRow>
  );
}
