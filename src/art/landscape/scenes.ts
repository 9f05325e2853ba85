import { range } from 'es-toolkit';
import type { RouteId } from '../../rules/journey/routes';
import { clouds, cypresses, discs, fill, land, line, type Mark, pines, shade, sun } from './marks';

const downs = land('far', 'M0 62C30 62 50 48 85 52S140 72 190 66S280 50 360 64');
const peaks = land('far', 'M0 58L28 40 62 60 104 34 150 60 196 42 250 62 292 48 322 58 360 38');
const meadow = land('middle', 'M0 88C50 88 80 82 130 86S220 94 270 89S330 82 360 85');
const water = land('middle', 'M0 86H360');

const bridgeHangers = range(-50, 51, 10)
  .map(across => `M${201 + across} ${(62 - across ** 2 / 74).toFixed(1)}V70`)
  .join('');

const bridgeTower = (x: number): string =>
  `M${x - 4} 93l1-82h6l1 82m-7-68h6m-6 15h6m-6 15h6m-6 26h6`;

const auroraRays = (height: number): string =>
  range(2, 360, 4)
    .map(x => {
      const length = height * Math.sin(x / 115) * (1 + 0.2 * Math.sin(x / 9));
      return `M${x} ${(32 + 9 * Math.sin(x / 36 - 1)).toFixed(1)}v${(-length).toFixed(1)}`;
    })
    .join('');

/** Each route's ridge and landmark, from back to front. Only the one in view is worked out. */
export const scenes: Record<RouteId, () => Mark[]> = {
  goldenGate: () => [
    ...sun(201, 31, 15),
    clouds('M292 22h40m-22 9h38M60 30h36'),
    downs,
    land('ridge', 'M0 56C30 56 55 60 80 72S110 86 130 88H280C310 84 326 62 360 58'),
    water,
    line('sun', 1.4, 'M180 90h42m-34 5h26m-18 5h10M300 93h18M84 93h20', 0.5),
    line(
      'landmark',
      0.7,
      `${bridgeHangers}M106 52v18m10-27v27m10-37v37M276 33v37m10-27v27m10-18v18`,
    ),
    line('landmark', 1.6, 'M66 69Q115 58 140 12Q201 112 262 12Q287 58 336 69'),
    line('landmark', 2.8, `${bridgeTower(140)}${bridgeTower(262)}M66 70H336`),
    line('ground', 3, 'M133 94h14m108 0h14'),
    fill('trim', 'M238 91V77l8 14zm-1 0h-6l6-10zm-7 1h17l-3 3h-11z'),
  ],
  centralPark: () => [
    ...sun(312, 32, 16),
    land(
      'far',
      'M0 58h22V46h18v16h26V40h16v18h40V36h14v20h40V30h12v26h44V42h22v14h32V46h18v12h34V44h22',
    ),
    land(
      'ridge',
      'M0 70h34V54h20v18h22V60h20V48h18v22h24V38h4V28l4-8 4 8v10h4v14h10V38h4V28l4-8 4 8v10h4v30h18V40h4V22h4v-8h3l1-14 1 14h3v8h4v18h4v26h16V32l18-10v48h14V52h22v20h26V58h22v12h20',
    ),
    shade('M210 0l1 14h3v8h4v18h4v50h-12zM248 26l8-4v68h-8zM106 48h8v42h-8zM284 52h8v38h-8z'),
    line(
      'sun',
      1.6,
      'M146 40v3m0 6v3m26-12v3m0 12v3m34-30v3m0 12v3m-2 8v3m39-19v3m0 10v3m33 4v3M101 54v3',
      0.85,
    ),
    fill('trim', discs(26, 82, 13, 92, 80, 12, 134, 80, 13, 268, 83, 12, 330, 78, 14)),
    fill('landmark', discs(44, 84, 10, 114, 80, 14, 152, 86, 9, 290, 80, 15, 349, 82, 10)),
    meadow,
    fill('ridge', 'M180 86h60v11q24 4 44 19H140q16-16 40-19z'),
    fill('sun', 'M166 97v-9q44-16 88 0v9h-14q-30-19-60 0z'),
    line('sun', 1.2, 'M166 88v-5q44-16 88 0v5m-70-5v-5m17 2v-5m18 5v-5m17 8v-5M198 101h24m-6 5h18'),
  ],
  tongariro: () => [
    ...sun(310, 44, 16),
    fill('sun', discs(200, 21, 6, 207, 14, 8, 220, 10, 9, 233, 9, 6), 0.35),
    land('far', 'M0 64L40 50 62 54 84 44 140 72 280 70 330 56 360 62'),
    land('ridge', 'M0 80C90 82 150 66 186 24l9 3 9-2 8 1C244 64 290 78 360 80'),
    fill('trim', 'M186 24l9 3 9-2 8 1 17 17-13-5 1 13-11-12-7 15-5-15-12 10 2-10-12 0z', 0.85),
    shade('M204 25l8 1C244 64 290 78 360 80v14H244C222 74 210 50 204 25'),
    meadow,
    fill(
      'landmark',
      'M176 98c8-5 52-3 58 1s-66 7-58-1M250 96c8-4 30-5 36-2s-40 8-36 2M112 92c6-3 24-2 28 1s-32 3-28-1',
    ),
  ],
  incaTrail: () => [
    ...sun(300, 34, 17),
    peaks,
    land(
      'ridge',
      'M0 68L40 48 76 68 118 46 160 66 180 52C192 30 200 2 218 2S246 40 264 62L280 68 322 46 360 68',
    ),
    shade(
      'M218 2C236 2 246 40 264 62l16 30h-44C232 60 230 20 218 2M118 46l42 20-18 24zM322 46l38 22v22h-22zM40 48l36 20-20 22z',
    ),
    clouds('M160 34h42m36 12h34'),
    fill('trim', 'M144 96V82h10v-7h12v-7h84v7h12v7h12v14z'),
    line('landmark', 2, 'M166 68h84m-96 7h108m-118 7h130'),
    fill('landmark', 'M174 68V58l7-10 7 10v10h5V55h26v13h5V58l7-10 7 10v10z'),
    fill('middle', 'M179 67l1-8h2l1 8zm18-4v-5h3v5zm7 0v-5h3v5zm7 0v-5h3v5zm18 4l1-8h2l1 8z'),
    meadow,
    fill('landmark', 'M298 96V85l-2-2h14V73l1-4 1 3 5 2v2h-3v12l-1 8h-2v-6h-9l-2 6z'),
  ],
  laugavegur: () => [
    ...sun(306, 28, 14),
    downs,
    land(
      'ridge',
      'M0 62C24 62 40 38 62 38S96 60 116 56S152 18 178 18S216 54 238 52S266 34 286 38S330 64 360 56',
    ),
    shade(
      'M178 18c26 0 38 36 60 34l22 40h-52c-4-30-12-60-30-74M62 38c22 0 34 22 54 18l10 34H88c-4-20-10-42-26-52M286 38c20 4 44 26 74 18v34h-44c-4-20-14-42-30-52',
    ),
    line(
      'sun',
      3.5,
      'M172 27q-8 6-13 17m22-13q-3 8-3 15m16-14l6 10M58 46l-6 9m228-10l-7 9m17-7l2 9',
      0.92,
    ),
    line('far', 2, 'M108 76q30-4 46-22m-14 26q22-4 32-22m70 18q16-2 26-14', 0.8),
    meadow,
    fill('trim', 'M196 91c-34 3 26 6-12 12l-20 12h50c-24-6 26-12 2-18-12-3-24-3-12-5.5z'),
    fill('landmark', 'M250 95l14-24 14 24z'),
    line('sun', 2, 'M249 95l15-25 15 25m-15-1v-6'),
  ],
  hadriansWall: () => [
    ...sun(160, 30, 15),
    clouds('M286 18h44m-24 9h40M104 36h40'),
    downs,
    land('ridge', 'M0 70C40 70 60 58 96 60S140 78 170 74S220 48 260 50S320 70 360 64'),
    {
      ...line('landmark', 8, 'M0 68C40 68 60 56 96 58S140 76 170 72S220 46 260 48S320 68 360 62'),
      role: 'land',
    },
    fill('landmark', 'M240 58V18h7v5h6v-5h7v5h6v-5h7v40z'),
    shade('M262 23h4v-5h7v40h-11z'),
    line(
      'ground',
      0.8,
      'M0 68C40 68 60 56 96 58S140 76 170 72S212 51 240 48M273 50C298 54 328 66 360 62M30 62v4m30-6v4m30-10v4m28 5v4m30 0v4m34-2v4m18-15v4m20-8v4m76-7v4m28 6v4',
      0.3,
    ),
    fill('ground', 'M247 58V47a1 1 0 0 1 10 0v11zm4-22v-7h3v7z', 0.8),
    meadow,
    line('trim', 7, 'M206 90h5m72 4h5m22-9h5'),
    line('ground', 1.4, 'M205 94v2m7-2v2m70 2v2m7-2v2m20-11v2m7-2v2'),
    fill('ground', discs(215, 88, 2.2, 279, 93, 2.2, 319, 83, 2.2)),
  ],
  montBlanc: () => [
    ...sun(318, 26, 13),
    peaks,
    land('ridge', 'M0 72L44 44 76 64 124 34 148 48 204 2 254 52 284 32 330 68 360 56'),
    fill(
      'landmark',
      'M204 2l34 34-14-4-6 12-13-12-13 12-5-11-24 3zM124 34l15 9-11 1-5 7-5-7-11 1zM284 32l17 13-11-1-6 7-5-8-11 0z',
    ),
    shade(
      'M204 2l50 50 24 40h-56l-16-40 6-18zM124 34l24 14 20 44h-34zM284 32l46 36 10 24h-44zM44 44l32 20 8 28H54z',
    ),
    meadow,
    fill('ground', pines(24, 98, 26, 42, 98, 18, 300, 98, 24, 318, 98, 32, 338, 96, 22)),
    fill('ground', 'M252 99V87l12-8 12 8v12z'),
    line('landmark', 2.4, 'M249 88l15-10 15 10'),
    fill('trim', 'M257 89h5v5h-5zm9 0h5v5h-5z'),
  ],
  kungsleden: () => [
    ...sun(326, 16, 8),
    line('sun', 1.3, 'M30 8h.1M84 16h.1M126 6h.1M160 14h.1M216 44h.1M276 5h.1M350 50h.1', 0.8),
    ...[18, 11, 5].map(height => line('landmark', 4, auroraRays(height), 0.25)),
    land('far', 'M0 72C60 72 80 62 130 68S280 80 360 66'),
    land('ridge', 'M0 78C60 78 110 76 138 48l30-4C180 88 236 88 250 46l28 4C300 74 330 78 360 78'),
    fill('sun', 'M138 48l30-4 5 13-11-5-6 7-8-6-18 3zM250 46l28 4 7 7-13-2-6 6-7-7-14 3z', 0.8),
    meadow,
    fill('trim', discs(286, 88, 20), 0.1),
    fill('trim', 'M272 98l14-24 14 24z'),
    line('trim', 1, 'M283 69l3 5 3-5'),
    fill('ground', `M282 98l4-11 4 11z${pines(322, 98, 22, 338, 96, 16, 60, 96, 18)}`),
  ],
  camino: () => [
    ...sun(300, 38, 19),
    clouds('M110 30h44m-22 9h40'),
    downs,
    land('ridge', 'M0 76C40 76 70 64 120 70S200 82 260 74S330 68 360 74'),
    fill(
      'landmark',
      'M196 96V66h8V38h2V26h3l5-20 5 20h3v12h2v14l10-12 10 12V38h2V26h3l5-20 5 20h3v12h2v28h8v30z',
    ),
    line('trim', 3, 'M214 31v5m40-5v5m-40 14v7m40-7v7'),
    fill('trim', `M229 92V78a1 1 0 0 1 10 0v14z${discs(234, 60, 4)}`),
    meadow,
    line('trim', 1.2, 'M110 91q40 2 80 8m-30-1q30 5 60 6m60-10q30-6 60-5', 0.5),
    fill('landmark', cypresses(52, 92, 40, 68, 92, 30, 164, 92, 26, 322, 88, 28)),
  ],
  shikoku: () => [
    ...sun(246, 36, 18),
    peaks,
    land('ridge', 'M0 70C30 70 50 56 84 58S130 66 170 72S260 78 300 66S340 60 360 62'),
    clouds('M40 52h50m86 4h30m100-28h36'),
    fill(
      'middle',
      `M131 88V38h6l1-22 1 22h6v50z${[30, 44, 58].map(y => `M138 ${y}q8 8 19 7l-4 4h-30l-4-4q11 1 19-7`).join('')}`,
    ),
    meadow,
    fill(
      'landmark',
      'M224 99l3-54h5l-1 54zm37 0l-1-54h5l3 54zM217 56h58v5h-58zM244 46h4v10h-4zM213 40q33 6 66 0l-3 7q-30 4-60 0z',
    ),
    line('ground', 3, 'M211 39q35 7 70 0M225 99h5m32 0h5M324 96q2-12-3-24m3 12l9-9'),
    fill(
      'trim',
      discs(312, 69, 9, 324, 62, 11, 337, 70, 9, 300, 84, 1.3, 292, 78, 1, 344, 87, 1.3),
    ),
  ],
  teAraroa: () => [
    ...sun(160, 62, 17),
    clouds('M96 30h40m-18 9h34'),
    land('far', 'M0 56L26 44 60 70 84 62 124 88H360'),
    water,
    line('sun', 1.4, 'M138 90h44m-35 5h26m-18 5h10M50 93h24', 0.6),
    fill('sun', 'M272 22L360 8v28z', 0.18),
    fill('ridge', 'M200 116l16-30 12-4 10-20C270 50 320 54 360 66v50z'),
    shade('M200 116l16-30 12-4 10-20 8 22-8 10 4 22z'),
    fill('landmark', 'M263 59l3-31h12l3 31zM268 18h8v8h-8z'),
    fill('trim', 'M265 18l7-8 7 8zM263 26h18v3h-18zM265 39h14l1 7h-16z'),
    line(
      'ground',
      2.2,
      'M326 100q3-16 0-32q-10-6-19 4m19-4q10-6 19 4m-19-4q-6-12-16-9m16 9q6-12 16-9m-16 9q-9 1-11 11m11-11q9 1 12 11',
    ),
  ],
  pacificCrest: () => [
    ...sun(232, 36, 16),
    peaks,
    land(
      'ridge',
      'M0 70L36 52 70 68 112 42 126 46 150 14 160 26 170 10 182 30 190 24 226 66 262 50 310 72 360 60',
    ),
    fill('landmark', 'M150 14l10 12 10-16 12 20 8-6 14 16-13-3-7 8-12-10-10 9-10-9-17 0z'),
    shade('M170 10l12 20 8-6 36 42 10 26h-50l-14-44zM262 50l48 22v20h-38zM112 42l14 4 14 46h-22z'),
    meadow,
    line('trim', 5, 'M298 106V80m34 24V76'),
    fill(
      'ground',
      pines(
        298,
        92,
        70,
        332,
        88,
        86,
        268,
        102,
        34,
        250,
        102,
        22,
        22,
        98,
        36,
        44,
        98,
        26,
        62,
        98,
        18,
      ),
    ),
  ],
};
