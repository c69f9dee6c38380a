export { AccidentScreen as default } from '@/features/accident';
