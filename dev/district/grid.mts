/** Meters east and north of the district's south-west corner, before `projectPoint` bends them. */
export type PlanPoint = [x: number, y: number];
/** Indexes into AVENUES and STREETS. A fraction lies between two of them. */
export type GridPoint = [avenueIndex: number, streetIndex: number];
export type Position = [lng: number, lat: number];
export type Road = [
  offsetM: number,
  highway: string,
  name: string,
  nameAr: string,
];

export const AVENUES: Road[] = [
  [0, 'tertiary', 'Al Ghaf St', 'شارع الغاف'],
  [460, 'secondary', 'Al Nakheel St', 'شارع النخيل'],
  [900, 'tertiary', 'Al Yasmeen St', 'شارع الياسمين'],
  [1400, 'primary', 'Al Ittihad Rd', 'طريق الاتحاد'],
  [1850, 'tertiary', 'West Creek St', 'شارع الخور الغربي'],
  [2300, 'tertiary', 'East Creek St', 'شارع الخور الشرقي'],
  [2780, 'primary', 'Al Saqr Rd', 'طريق الصقر'],
  [3200, 'tertiary', 'Al Sidr St', 'شارع السدر'],
  [3650, 'secondary', 'Al Maha St', 'شارع المها'],
  [4100, 'tertiary', 'Al Waha St', 'شارع الواحة'],
];

export const STREETS: Road[] = [
  [0, 'primary', 'Al Qawafil Rd', 'طريق القوافل'],
  [430, 'tertiary', 'Al Rimal St', 'شارع الرمال'],
  [900, 'secondary', 'Al Jamiah St', 'شارع الجامعة'],
  [1320, 'primary', 'Al Souq Rd', 'طريق السوق'],
  [1800, 'tertiary', 'Al Barjeel St', 'شارع البراجيل'],
  [2250, 'secondary', 'Al Lulu St', 'شارع اللؤلؤ'],
  [2700, 'tertiary', 'Al Marjan St', 'شارع المرجان'],
  [3100, 'primary', 'Corniche Rd', 'طريق الكورنيش'],
];

export const COAST_Y_M = 3220;
export const ROUNDABOUT_CENTER: PlanPoint = [1400, 1320];
const ROUNDABOUT_RADIUS_M = 38;

const ORIGIN = { lat: 25.19, lng: 55.25 };
const METERS_PER_DEGREE = { lat: 110_780, lng: 100_780 };
const ROTATION_RAD = (8 * Math.PI) / 180;
const COAST_AMPLITUDE_M = 170;
const MAX_SEGMENT_M = 60;

function interpolateOffset(roads: Road[], index: number): number {
  const [startM] = roads[Math.floor(index)]!;
  const [endM] = roads[Math.ceil(index)]!;
  return startM + (endM - startM) * (index % 1);
}

export function locateGridPoint([
  avenueIndex,
  streetIndex,
]: GridPoint): PlanPoint {
  return [
    interpolateOffset(AVENUES, avenueIndex),
    interpolateOffset(STREETS, streetIndex),
  ];
}

/** Bends the plan, most at the coast, then rotates it and converts it to degrees. */
export function projectPoint([planX, planY]: PlanPoint): Position {
  const coastWeight = Math.min(Math.max(planY / COAST_Y_M, 0), 1) ** 3;
  const x = planX + 30 * Math.sin(planY / 600 + planX / 1500);
  const y = planY + coastWeight * COAST_AMPLITUDE_M * Math.cos(planX / 620);
  const eastM = x * Math.cos(ROTATION_RAD) - y * Math.sin(ROTATION_RAD);
  const northM = x * Math.sin(ROTATION_RAD) + y * Math.cos(ROTATION_RAD);
  return [
    Number((ORIGIN.lng + eastM / METERS_PER_DEGREE.lng).toFixed(6)),
    Number((ORIGIN.lat + northM / METERS_PER_DEGREE.lat).toFixed(6)),
  ];
}

/** Subdivides each segment first, so that the path follows the bend of `projectPoint`. */
export function projectPath(path: PlanPoint[]): Position[] {
  return path.flatMap(([x, y], index) => {
    const [nextX, nextY] = path[index + 1] ?? [x, y];
    const stepCount =
      Math.ceil(Math.hypot(nextX - x, nextY - y) / MAX_SEGMENT_M) || 1;
    return Array.from({ length: stepCount }, (_, step) =>
      projectPoint([
        x + ((nextX - x) * step) / stepCount,
        y + ((nextY - y) * step) / stepCount,
      ]),
    );
  });
}

/** A counterclockwise arc of the roundabout, the direction of right-hand traffic. */
export function buildRoundaboutArc(
  startRad: number,
  sweepRad: number,
  radiusM = ROUNDABOUT_RADIUS_M,
): PlanPoint[] {
  const stepCount = Math.round(sweepRad / (Math.PI / 12));
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const angleRad = startRad + (sweepRad * step) / stepCount;
    return [
      ROUNDABOUT_CENTER[0] + radiusM * Math.cos(angleRad),
      ROUNDABOUT_CENTER[1] + radiusM * Math.sin(angleRad),
    ];
  });
}
