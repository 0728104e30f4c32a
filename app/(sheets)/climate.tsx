export { ClimateSheet as default } from '@/components/today/ClimateSheet';
