export { TraceScreen as default } from '@/features/trace/TraceScreen';
