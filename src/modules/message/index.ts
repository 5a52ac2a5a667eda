export { messageModule } from './message.module';
export { InstructionCard } from './components/instruction-card.component';
export { useUnreadMessages } from './hooks/unread-messages.hook';
