export { SubscribeScreen as default } from '@/subscription/components/SubscribeScreen';
