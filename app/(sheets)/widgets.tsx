export { WidgetsSheet as default } from '@/components/widgets/WidgetsSheet';
