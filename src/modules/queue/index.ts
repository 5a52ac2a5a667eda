export { queueModule } from './queue.module';
