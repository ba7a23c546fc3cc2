export { ChannelScreen as default } from '@/features/stores/ChannelScreen';
