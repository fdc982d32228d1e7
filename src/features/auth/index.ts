export { OnboardingScreen } from './screens/OnboardingScreen';
export { SignInScreen } from './screens/SignInScreen';
