import { useAppState } from '../contexts/StoreContext';
import { type LevelStanding, levelStanding } from '../rules/experience/levels';

export const useLevelStanding = (): LevelStanding =>
  levelStanding(useAppState(state => state.data.progress.totalXp));
