export { WeighInSheet as default } from '@/components/today/WeighInSheet';
