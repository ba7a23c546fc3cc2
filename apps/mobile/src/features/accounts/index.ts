export { SignOutButton } from './SignOutButton';
export { UnreachableScreen } from './UnreachableScreen';
