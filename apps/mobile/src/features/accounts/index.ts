export { SignUpForm } from './SignUpScreen';
export { SignInForm } from './SignInScreen';
export { SignOutButton } from './SignOutButton';
export { UnreachableScreen } from './UnreachableScreen';
