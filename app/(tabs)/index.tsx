export { BatchesScreen as default } from '@/components/batches/BatchesScreen';
