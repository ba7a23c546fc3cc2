export { UnsentScreen as default } from '@/features/offline/UnsentScreen';
