import type { GridPoint } from './grid.mts';

/** A stop, or a junction where the line turns or crosses the roundabout. */
export type Waypoint = [
  point: GridPoint,
  name?: string,
  nameAr?: string,
  instruction?: string,
];

export interface Line {
  code: string;
  color: string;
  /** Set for a loop. Other lines run both ways and are named after their termini. */
  loopName?: [name: string, nameAr: string];
  waypoints: Waypoint[];
}

// prettier-ignore
export const LINES: Line[] = [
  {
    code: 'C09',
    color: '#7C3AED',
    waypoints: [
      [[1, 0.3], 'Al Nakheel Bus Station', 'محطة حافلات النخيل', 'Use bay 3. Open both doors.'],
      [[1, 1.4], 'Al Rimal School', 'مدرسة الرمال', 'School zone. Watch for children crossing.'],
      [[1, 2]],
      [[1.6, 2], 'City Library', 'مكتبة المدينة'],
      [[2.6, 2], 'Al Yasmeen Clinic', 'عيادة الياسمين', 'Lower the ramp for wheelchair users.'],
      [[3, 2]],
      [[3, 2.5], 'Al Ittihad Square', 'ميدان الاتحاد'],
      [[3, 3]],
      [[3.7, 3], 'Spice Souq', 'سوق التوابل', 'Use bay 2. Open both doors.'],
      [[5.4, 3], 'Creek Bridge', 'جسر الخور'],
      [[6, 3]],
      [[6, 3.7], 'Al Saqr Metro Station', 'محطة مترو الصقر', 'Wait for passengers from the metro.'],
      [[6, 5]],
      [[6.4, 5], 'Al Lulu Mall', 'مول اللؤلؤ'],
      [[7.5, 5], 'Al Sidr Mosque', 'مسجد السدر'],
      [[8, 5]],
      [[8, 5.7], 'Al Maha Terminal', 'محطة المها', 'Check the bus for lost items.'],
    ],
  },
  {
    code: '27',
    color: '#0F766E',
    waypoints: [
      [[0, 5.4], 'Al Ghaf Terminal', 'محطة الغاف', 'Use bay 1.'],
      [[0, 6.5], 'Fish Market', 'سوق السمك'],
      [[0, 7]],
      [[0.8, 7], 'Public Beach', 'الشاطئ العام', 'Stop in the lay-by, clear of the cycle track.'],
      [[2.3, 7], 'Corniche Hotel', 'فندق الكورنيش'],
      [[3.6, 7], 'Maritime Museum', 'المتحف البحري'],
      [[5.4, 7], 'Dhow Harbor', 'مرسى السفن'],
      [[6.6, 7], 'Lighthouse', 'المنارة'],
      [[7, 7]],
      [[7, 5.6], 'Al Marjan Towers', 'أبراج المرجان'],
      [[7, 4.4], 'Al Sidr Park', 'حديقة السدر'],
      [[7, 4]],
      [[7.6, 4], 'General Hospital', 'المستشفى العام', 'Keep the ambulance entrance clear.'],
    ],
  },
  {
    code: 'X13',
    color: '#C2410C',
    waypoints: [
      [[8.6, 1], 'Al Waha Depot', 'مرآب الواحة'],
      [[7.4, 1], 'Sports Club', 'النادي الرياضي'],
      [[7, 1]],
      [[7, 2]],
      [[6.6, 2], 'University', 'الجامعة', 'Use the stop inside the main gate.'],
      [[5.4, 2], 'Business Park', 'مجمع الأعمال'],
      [[4, 2]],
      [[4, 2.5], 'Abra Station', 'محطة العبرة'],
      [[4, 4]],
      [[3.6, 4], 'Heritage Village', 'قرية التراث'],
      [[2.4, 4], 'Post Office', 'مكتب البريد'],
      [[2, 4]],
      [[2, 5.5], 'Al Yasmeen Center', 'مركز الياسمين', 'Check the bus for lost items.'],
    ],
  },
  {
    code: 'F55',
    color: '#BE185D',
    loopName: ['Creek Loop', 'مسار الخور الدائري'],
    waypoints: [
      [[6, 4.3], 'Al Saqr Interchange', 'محطة تبادل الصقر', 'Use bay 4.'],
      [[6, 5.5], 'Al Saqr Towers', 'أبراج الصقر'],
      [[6, 6]],
      [[5.4, 6], 'East Creek Walk', 'ممشى الخور الشرقي'],
      [[3.6, 6], 'Pearl Divers Square', 'ساحة الغواصين'],
      [[3, 6]],
      [[3, 5.3], 'Municipality', 'البلدية', 'Lower the ramp for wheelchair users.'],
      [[3, 3.7], 'Grand Mosque', 'الجامع الكبير'],
      [[3, 3]],
      [[3.5, 3], 'Textile Souq', 'سوق الأقمشة', 'Use bay 1.'],
      [[5.2, 3], 'Creek Park', 'حديقة الخور'],
      [[6, 3]],
      [[6, 3.4], 'Courts', 'المحاكم'],
      [[6, 4.3], 'Al Saqr Interchange', 'محطة تبادل الصقر'],
    ],
  },
];
