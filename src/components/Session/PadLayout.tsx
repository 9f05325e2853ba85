import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../theme';
import { layout } from '../Layout/layout';
import { LargeFigures } from './LargeFigures';
import { ComingUp } from './SessionCaptions';
import { SessionClock } from './SessionClock';
import { SessionBar } from './SessionProgress';
import type { StatusProps } from './status';
import type { LayoutProps, Room } from './useRoom';
import { BonusCountdown } from './XpSoFar';

/** The clock's least share of the screen's width, with a margin over the promised 60%. */
const CLOCK_SHARE = 0.64;

/** A row of four figures, with the captions up in the header, needs this width. */
const ONE_ROW_WIDTH = 380;

export const fitsOneRow = ({ isWide, width }: Room): boolean => isWide && width >= ONE_ROW_WIDTH;

export function PadCaptions({ status }: StatusProps): ReactElement {
  return (
    <>
      <ComingUp status={status} />
      <BonusCountdown />
    </>
  );
}

/** Large print, to be read from a metre away. It fills the window, upright or on its side. */
export function PadLayout({ status, room }: LayoutProps): ReactElement {
  const { width, frameWidth, height, isWide, isShort } = room;
  const isOneRow = fitsOneRow(room);
  const clockWidth = Math.min(width, Math.max(frameWidth * CLOCK_SHARE, height * 1.3));
  return (
    <>
      <View style={[layout.centre, { gap: isShort ? 4 : space.gap }]}>
        <SessionClock status={status} width={clockWidth} />
        <SessionBar status={status} width={width} />
        {!isOneRow && (
          <View style={[layout.spread, { width }]}>
            <PadCaptions status={status} />
          </View>
        )}
      </View>
      <LargeFigures
        width={width}
        columns={isOneRow ? 4 : 2}
        largest={Math.min(width / (isOneRow ? 14 : 7), height / (isWide ? 10 : 17))}
      />
    </>
  );
}
