export { LicencesScreen as default } from '@/settings/components/LicencesScreen';
