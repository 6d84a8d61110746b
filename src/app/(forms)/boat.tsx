export { BoatScreen as default } from '@/boat/components/BoatScreen';
