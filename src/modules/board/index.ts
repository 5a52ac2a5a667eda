export { boardModule } from './board.module';
