import { useState } from 'react';
import { useAppState } from '../contexts/StoreContext';
import { clampDuration } from '../rules/session/plans';
import type { SessionPlan, SessionType } from '../model/session';
import { useSetting } from './useRecords';

export interface PlanChoice {
  plan: SessionPlan;
  chooseType(type: SessionType): void;
  stepDuration(by: number): void;
}

/** The session about to be started: the last type at its preset length, until the user chooses. */
export function usePlanChoice(): PlanChoice {
  const presets = useSetting('defaultDurations');
  const lastPlan = useAppState(state => state.data.timer.lastPlan);
  const preset = (type: SessionType): SessionPlan => ({
    type,
    plannedMin: type === 'endOfDay' ? null : presets[type],
  });

  const [plan, setPlan] = useState(preset(lastPlan.type));
  // A choice lapses when a session starts or a preset changes.
  const [basis, setBasis] = useState({ lastPlan, presets });
  if (basis.lastPlan !== lastPlan || basis.presets !== presets) {
    setBasis({ lastPlan, presets });
    setPlan(preset(lastPlan.type));
  }

  return {
    plan,
    chooseType: type => setPlan(preset(type)),
    stepDuration: by =>
      setPlan(({ type, plannedMin }) => ({
        type,
        plannedMin: plannedMin && clampDuration(plannedMin + by),
      })),
  };
}
