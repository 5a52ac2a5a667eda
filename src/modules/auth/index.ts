export { authModule } from './auth.module';
export { SignInScreen } from './screens/sign-in/sign-in.screen';
export { signIn, signOut } from './services/auth.service';
