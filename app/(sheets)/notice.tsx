export { SafetyNoticeSheet as default } from '@/components/notice/SafetyNoticeSheet';
