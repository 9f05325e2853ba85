import type { AppData } from '../../model/records';
import type { OpenSession, Timer } from '../../model/timer';

export const withTimer = (data: AppData, change: Partial<Timer>): AppData => ({
  ...data,
  timer: { ...data.timer, ...change },
});

export function withOpen(data: AppData, change: (open: OpenSession) => OpenSession): AppData {
  const open = data.timer.open && change(data.timer.open);
  return open === data.timer.open ? data : withTimer(data, { open });
}
