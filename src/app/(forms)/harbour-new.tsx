export { NewHarbourScreen as default } from '@/harbours/components/figures/FiguresScreen';
