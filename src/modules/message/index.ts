export { messageModule } from './message.module';
