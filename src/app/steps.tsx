export { StepEditor as default } from '@/features/steps/step-editor';
