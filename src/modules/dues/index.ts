export { AccountDuesWarning } from './components/account-dues-warning.component';
export { DuesBanner } from './components/dues-banner.component';
export { duesModule } from './dues.module';
export { useRecentAccounts } from './hooks/driver-dues.hook';
