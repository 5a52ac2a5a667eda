export { routeModule } from './route.module';
