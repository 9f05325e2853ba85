/** The routes in the order that they are walked. The real trails' lengths are rounded. */
export const ROUTES = [
  { id: 'goldenGate', lengthM: 2700 },
  { id: 'centralPark', lengthM: 9800 },
  { id: 'tongariro', lengthM: 20_000 },
  { id: 'incaTrail', lengthM: 43_000 },
  { id: 'laugavegur', lengthM: 55_000 },
  { id: 'hadriansWall', lengthM: 135_000 },
  { id: 'montBlanc', lengthM: 170_000 },
  { id: 'kungsleden', lengthM: 440_000 },
  { id: 'camino', lengthM: 780_000 },
  { id: 'shikoku', lengthM: 1_200_000 },
  { id: 'teAraroa', lengthM: 3_000_000 },
  { id: 'pacificCrest', lengthM: 4_270_000 },
] as const;

export type Route = (typeof ROUTES)[number];
export type RouteId = Route['id'];
