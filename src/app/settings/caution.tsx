export { CautionScreen as default } from '@/onboarding/components/CautionScreen';
