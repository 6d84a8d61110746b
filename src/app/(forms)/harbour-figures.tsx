export { FiguresScreen as default } from '@/harbours/components/figures/FiguresScreen';
