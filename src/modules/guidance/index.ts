export { guidanceModule } from './guidance.module';
