import type { AppModule } from '../shared';
import { authModule } from './auth';
import { boardModule } from './board';
import { drivingModule } from './driving';
import { duesModule } from './dues';
import { fareModule } from './fare';
import { fleetModule } from './fleet';
import { guidanceModule } from './guidance';
import { messageModule } from './message';
import { notificationModule } from './notification';
import { plannerModule } from './planner';
import { profileModule } from './profile';
import { queueModule } from './queue';
import { reportModule } from './report';
import { routeModule } from './route';
import { settingsModule } from './settings';
import { shiftModule } from './shift';
import { todayModule } from './today';
import { tripModule } from './trip';

export const APP_MODULES: AppModule[] = [
  authModule,
  boardModule,
  drivingModule,
  duesModule,
  fareModule,
  fleetModule,
  guidanceModule,
  messageModule,
  notificationModule,
  plannerModule,
  profileModule,
  queueModule,
  reportModule,
  routeModule,
  settingsModule,
  shiftModule,
  todayModule,
  tripModule,
];
