export { NewBatchSheet as default } from '@/components/batches/NewBatchSheet';
