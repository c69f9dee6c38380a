export { useSignIn } from './queries';
export { SignInScreen } from './screens/SignInScreen';
